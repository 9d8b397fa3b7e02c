// A layer may import only the layers that follow it.
const LAYERS = [
  ['navigation'],
  ['features'],
  ['components'],
  ['session'],
  ['sync'],
  ['store', 'api', 'services'],
  ['locales'],
  ['domain', 'theme'],
];
const FEATURES = require('node:fs').readdirSync(`${__dirname}/js/features`);

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index)
    .flat()
    .map((higherName) => ({target: layer.map((name) => `js/${name}`), from: `js/${higherName}`})),
);
const featureZones = FEATURES.map((name) => ({target: `js/features/${name}`, from: 'js/features', except: [name]}));
const entryPointZones = [
  {target: ['js', 'index.js'], from: 'dev'},
  {target: [...LAYERS.flat().map((name) => `js/${name}`), 'js/App.js'], from: 'js/native'},
];

// Jest and the preview have these, and Hermes or React Native lacks them, wholly or in part. `no-undef` already refuses
// the globals that React Native's configuration does not list, such as TextDecoder, Buffer and structuredClone.
const UNAVAILABLE_GLOBALS = [
  'document',
  'globalThis',
  'Intl',
  'navigator',
  'process',
  'URL',
  'URLSearchParams',
  'window',
];
const UNAVAILABLE_PROPERTIES = [
  ...['toReversed', 'toSorted', 'toSpliced', 'toWellFormed', 'toBase64', 'toHex'].map((property) => ({property})),
  ...['union', 'intersection', 'difference', 'isSubsetOf', 'isDisjointFrom'].map((property) => ({property})),
  ...['Array.fromAsync', 'Map.groupBy', 'Object.groupBy', 'Promise.try', 'Promise.withResolvers', 'RegExp.escape'].map(
    (name) => ({object: name.split('.')[0], property: name.split('.')[1]}),
  ),
];
const ITERATOR_HELPER_CALL = {
  selector:
    'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(entries|keys|values)$/]' +
    '[property.name!="next"]',
  message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
};

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/recommended'],
  ignorePatterns: ['android/', 'ios/', 'server/', 'build/', 'coverage/', 'test-results/', '*.d.ts'],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-default-export': 'error',
    'import/no-restricted-paths': ['error', {zones: [...layerZones, ...featureZones, ...entryPointZones]}],
    // The resolver cannot read the `exports` maps of these packages, and Babel provides `@env`.
    'import/no-unresolved': ['error', {ignore: ['^uuid$', '^@env$', '/jest$']}],
    'import/order': ['error', {alphabetize: {order: 'asc', caseInsensitive: true}}],
    'no-restricted-globals': ['error', ...UNAVAILABLE_GLOBALS],
    'no-restricted-properties': ['error', ...UNAVAILABLE_PROPERTIES],
    'no-restricted-syntax': ['error', ITERATOR_HELPER_CALL],
    'react-native/no-color-literals': 'error',
  },
  overrides: [
    {
      // These layers also run outside React Native, in tests and benchmarks.
      files: ['js/{api,domain,store,sync}/**'],
      rules: {'no-restricted-imports': ['error', {paths: ['react', 'react-native']}]},
    },
    {
      files: ['**/__tests__/**', 'dev/**', 'e2e/**', 'bench/**', '*.config.js', '.eslintrc.js'],
      env: {browser: true, node: true, jest: true, es2022: true},
      rules: {
        'import/no-restricted-paths': 'off',
        'no-restricted-globals': 'off',
        'no-restricted-properties': 'off',
        'no-restricted-syntax': 'off',
      },
    },
  ],
};
