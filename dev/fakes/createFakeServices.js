import {createFakeAppSwitcher} from './appSwitcher';
import {createFakeBiometrics} from './biometrics';
import {createFakeDocumentPicker} from './documentPicker';
import {createFakeExportFiles} from './exportFiles';
import {FakeDatePicker} from './FakeDatePicker';
import {FakePdfPreview} from './FakePdfPreview';
import {createFakeKeychain} from './keychain';
import {createFakeLinks} from './links';
import {createFakeNetwork} from './network';
import {createFakeNotifications} from './notifications';
import {createFakeOpenPhotoDirectory} from './openPhotoDirectory';
import {createFakeScanner} from './scanner';
import {createFakeSelectPhoto} from './selectPhoto';
import {createFakeStorage} from './storage';

function createFakeSystemSettings() {
  const systemSettings = {openCount: 0, openSettings: async () => (systemSettings.openCount += 1)};
  return systemSettings;
}

/**
 * Returns a fake of every service. `createMap(name)` provides the Map in which a fake keeps its persistent strings.
 * Only the PDF needs `readFont`.
 */
export function createFakeServices({createMap = () => new Map(), languageTags = ['pt-BR'], readFont} = {}) {
  return {
    appSwitcher: createFakeAppSwitcher(),
    biometrics: createFakeBiometrics(createMap('biometrics')),
    DatePicker: FakeDatePicker,
    documentPicker: createFakeDocumentPicker(),
    exportFiles: createFakeExportFiles(),
    fonts: {readFont},
    keychain: createFakeKeychain(createMap('keychain')),
    links: createFakeLinks(),
    locale: {listLanguageTags: () => languageTags},
    network: createFakeNetwork(),
    notifications: createFakeNotifications(createMap('notifications')),
    openPhotoDirectory: createFakeOpenPhotoDirectory(createMap('photos')),
    PdfPreview: FakePdfPreview,
    scanner: createFakeScanner(),
    selectPhoto: createFakeSelectPhoto(),
    splash: {hideSplash: async () => {}},
    storage: createFakeStorage(createMap('storage')),
    systemSettings: createFakeSystemSettings(),
  };
}
