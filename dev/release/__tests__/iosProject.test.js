import fs from 'node:fs';
import plist from 'plist';
import xcode from 'xcode';
import {fontFamilies} from '../../../js/theme/tokens';
import {readProjectFile, resolveProjectPath} from '../readProjectFile';

const ICON_DIRECTORY = 'ios/Semblante/Images.xcassets/AppIcon.appiconset';
const PNG_RGB_COLOR_TYPE = 2;

const project = xcode.project(resolveProjectPath('ios/Semblante.xcodeproj/project.pbxproj')).parseSync();
const objectsById = Object.assign({}, ...Object.values(project.hash.project.objects));
const info = plist.parse(readProjectFile('ios/Semblante/Info.plist'));
const appDelegate = readProjectFile('ios/Semblante/AppDelegate.swift');
const sceneDelegate = readProjectFile('ios/Semblante/SceneDelegate.swift');
const fontFiles = Object.values(fontFamilies).map((family) => `${family}.ttf`);
const usageKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));

/** Returns the path, from the project root, of each file that the build copies into the app. */
function listResourcePaths() {
  const listChildIds = (object) => (object.children ?? []).map(({value}) => value);
  const findParent = (id) => Object.values(objectsById).find((object) => listChildIds(object).includes(id));
  const getPath = (id) =>
    ['ios', findParent(id).path, objectsById[id].path].filter(Boolean).join('/').replaceAll('"', '');
  return project
    .pbxResourcesBuildPhaseObj()
    .files.map(({value}) => objectsById[value].fileRef)
    .flatMap((id) => (objectsById[id].children ? listChildIds(objectsById[id]) : [id]))
    .map(getPath);
}

test('every object that the Xcode project refers to is defined', () => {
  const ids = readProjectFile('ios/Semblante.xcodeproj/project.pbxproj').match(/\b[0-9A-F]{24}\b/g);

  expect(ids.filter((id) => !objectsById[id])).toEqual([]);
});

test('every resource of the Xcode project exists', () => {
  expect(listResourcePaths().filter((path) => !fs.existsSync(resolveProjectPath(path)))).toEqual([]);
});

test("the theme's fonts are copied into the app, and the icon font is left to its pod", () => {
  const copiedFonts = listResourcePaths().filter((path) => path.endsWith('.ttf'));

  expect(copiedFonts.sort()).toEqual(fontFiles.map((name) => `ios/../assets/fonts/${name}`).sort());
});

test("the theme's fonts and the icon font are registered", () => {
  expect([...info.UIAppFonts].sort()).toEqual([...fontFiles, 'MaterialDesignIcons.ttf'].sort());
});

test.each(['PrivacyInfo.xcprivacy', 'pt-BR.lproj/InfoPlist.strings', 'en.lproj/InfoPlist.strings'])(
  '%s is copied into the app',
  (name) => {
    expect(listResourcePaths()).toContain(`ios/Semblante/${name}`);
  },
);

test('the app declares only the permissions that it uses', () => {
  expect(usageKeys).toEqual(['NSCameraUsageDescription', 'NSFaceIDUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

test.each(['pt-BR', 'en'])('each permission has a text in %s', (language) => {
  const lines = readProjectFile(`ios/Semblante/${language}.lproj/InfoPlist.strings`).trim().split('\n');

  expect(lines.map((line) => /^"(\w+)" = "[^"]+";$/.exec(line)[1])).toEqual(usageKeys);
});

test('semblante:// links reach React Native', () => {
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['semblante']);
  expect(sceneDelegate).toContain('launchOptions[.url] = url');
  expect(sceneDelegate).toContain('RCTLinkingManager.application(UIApplication.shared, open: context.url');
});

test('the scene manifest names SceneDelegate', () => {
  const [configuration] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;

  expect(configuration.UISceneDelegateClassName).toBe('$(PRODUCT_MODULE_NAME).SceneDelegate');
});

test('every Swift file is compiled', () => {
  const compiledPaths = project
    .pbxSourcesBuildPhaseObj()
    .files.map(({value}) => objectsById[objectsById[value].fileRef].path);
  const swiftFiles = fs.readdirSync(resolveProjectPath('ios/Semblante')).filter((name) => name.endsWith('.swift'));

  expect(compiledPaths).toEqual(swiftFiles.map((name) => `Semblante/${name}`));
});

test.each(['applicationSupportDirectory', 'documentDirectory'])('%s is excluded from backups', (directory) => {
  expect(appDelegate).toContain(`excludeFromBackup(.${directory})`);
});

test('cleartext traffic is allowed only on the local network', () => {
  expect(info.NSAppTransportSecurity).toEqual({NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true});
});

test('the app is portrait only', () => {
  expect(info.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
});

test('the project and the Podfile target the iOS version that the barcode scanner needs', () => {
  const targets = Object.values(objectsById).flatMap(
    ({buildSettings}) => buildSettings?.IPHONEOS_DEPLOYMENT_TARGET ?? [],
  );

  expect(new Set(targets.map(String))).toEqual(new Set(['15.5']));
  expect(readProjectFile('ios/Podfile')).toContain("platform :ios, '15.5'");
});

test('the privacy manifest declares health data and no tracking', () => {
  expect(plist.parse(readProjectFile('ios/Semblante/PrivacyInfo.xcprivacy'))).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: expect.arrayContaining([
      expect.objectContaining({NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeHealth'}),
    ]),
  });
});

test.each(JSON.parse(readProjectFile(`${ICON_DIRECTORY}/Contents.json`)).images)(
  'the $size icon at $scale has that size and no alpha channel',
  ({filename, size, scale}) => {
    const png = fs.readFileSync(resolveProjectPath(`${ICON_DIRECTORY}/${filename}`));

    expect({width: png.readUInt32BE(16), colorType: png[25]}).toEqual({
      width: parseFloat(size) * parseFloat(scale),
      colorType: PNG_RGB_COLOR_TYPE,
    });
  },
);
