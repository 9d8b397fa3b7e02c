import fs from 'node:fs';
import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {darkColors, lightColors} from '../../../js/theme/colors';
import {dependencies} from '../../../package.json';
import {readProjectFile, resolveProjectPath} from '../readProjectFile';

const MAIN_DIRECTORY = 'android/app/src/main';
const LIST_TAGS = ['uses-permission', 'intent-filter', 'category', 'exclude', 'color'];

function readXml(relativePath) {
  const options = {ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true};
  return new XMLParser({...options, isArray: (tag) => LIST_TAGS.includes(tag)}).parse(readProjectFile(relativePath));
}

function listPermissions(manifestPath) {
  return readXml(manifestPath).manifest['uses-permission'] ?? [];
}

const manifestPath = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const {application} = readXml(manifestPath).manifest;
const resourceFiles = fs.readdirSync(resolveProjectPath(`${MAIN_DIRECTORY}/res`), {recursive: true});
const xmlPaths = [
  manifestPath,
  ...resourceFiles.filter((name) => name.endsWith('.xml')).map((name) => `${MAIN_DIRECTORY}/res/${name}`),
];
const buildScript = readProjectFile('android/app/build.gradle');

test('every XML file is well formed', () => {
  expect(xmlPaths.filter((path) => XMLValidator.validate(readProjectFile(path)) !== true)).toEqual([]);
});

test('every resource that an XML file refers to exists', () => {
  const xmlText = xmlPaths.map(readProjectFile).join('');
  const isDefined = ([, type, name]) =>
    xmlText.includes(`<${type} name="${name}"`) ||
    resourceFiles.some((file) => file.startsWith(type) && file.includes(`/${name}.`));

  // Names that start with abc_ belong to AppCompat.
  const references = [...xmlText.matchAll(/@(color|drawable|mipmap|string|style|xml)\/(?!abc_)(\w+)/g)];

  expect(references.filter((reference) => !isDefined(reference)).map(([text]) => text)).toEqual([]);
});

test('the app requests only the permissions that it uses', () => {
  const requested = listPermissions(manifestPath).filter(({node}) => node !== 'remove');

  expect(requested.map(({name}) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test("each permission in a library's source manifest is either requested or removed", () => {
  const libraryPermissions = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => fs.existsSync(resolveProjectPath(path)))
    .flatMap(listPermissions);

  expect(listPermissions(manifestPath).map(({name}) => name)).toEqual(
    expect.arrayContaining(libraryPermissions.map(({name}) => name)),
  );
});

test('a semblante:// link from a browser opens the one running activity', () => {
  const filter = application.activity['intent-filter'].find(({data}) => data?.scheme === 'semblante');

  expect(filter.category).toContainEqual({name: 'android.intent.category.BROWSABLE'});
  expect(application.activity.launchMode).toBe('singleTask');
});

test('a recreated activity does not replay the link that launched it', () => {
  const activitySource = readProjectFile(`${MAIN_DIRECTORY}/java/br/com/semblante/MainActivity.kt`);

  expect(activitySource).toMatch(/savedInstanceState != null\) \{\s+intent\.data = null/);
});

test('backups are off', () => {
  expect(application).toMatchObject({allowBackup: 'false', dataExtractionRules: '@xml/data_extraction_rules'});
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes every storage domain', (section) => {
  const rules = readXml(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`)['data-extraction-rules'];

  expect(rules[section].exclude.map(({domain}) => domain)).toEqual([
    'root',
    'file',
    'database',
    'sharedpref',
    'external',
  ]);
});

test('cleartext traffic depends on the build type', () => {
  expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
});

test('a release build is not signed with the debug key', () => {
  expect(buildScript).toMatch(/release \{\s+signingConfig signingConfigs\.release\s+\}/);
});

test('the activity is portrait and reports the keyboard', () => {
  expect(application.activity).toMatchObject({screenOrientation: 'portrait', windowSoftInputMode: 'adjustResize'});
});

test('every Android version draws edge to edge', () => {
  expect(readProjectFile('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
});

test('the notification icon exists', () => {
  expect(resourceFiles).toContain('drawable/ic_notification.xml');
});

test.each([
  ['values', lightColors],
  ['values-night', darkColors],
])("the splash in %s has the theme's colors", (directory, {background, primary}) => {
  const {color} = readXml(`${MAIN_DIRECTORY}/res/${directory}/colors.xml`).resources;

  expect(Object.fromEntries(color.map((entry) => [entry.name, entry['#text']]))).toMatchObject({background, primary});
});

test('AppLockModule exports every method that js/native calls', () => {
  const callers = ['appSwitcher', 'biometrics'].map((name) => readProjectFile(`js/native/${name}.js`)).join('');
  const moduleSource = readProjectFile(`${MAIN_DIRECTORY}/java/br/com/semblante/AppLockModule.kt`);
  const listNames = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name).sort();

  expect(listNames(moduleSource, /@ReactMethod\s+fun (\w+)/g)).toEqual(
    listNames(callers, /NativeModules\.AppLock\.(\w+)/g),
  );
});
