module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['js', 'dev'],
  testMatch: ['**/__tests__/**/*.test.js'],
  setupFiles: ['@shopify/flash-list/jestSetup', 'react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./dev/testing/setupJest.js'],
  transform: {'\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js')},
  transformIgnorePatterns: ['node_modules/(?!(@?react-native|@react-navigation|@shopify/flash-list|uuid))'],
  testTimeout: 60000,
};
