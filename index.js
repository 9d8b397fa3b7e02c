import 'react-native-get-random-values';
import {API_URL} from '@env';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './js/App';
import {appSwitcher} from './js/native/appSwitcher';
import {biometrics} from './js/native/biometrics';
import {DatePicker} from './js/native/DatePicker';
import {documentPicker} from './js/native/documentPicker';
import {createExportFiles} from './js/native/exportFiles';
import {fonts} from './js/native/fonts';
import {keychain} from './js/native/keychain';
import {links} from './js/native/links';
import {locale} from './js/native/locale';
import {createNetwork} from './js/native/network';
import {createNotifications} from './js/native/notifications';
import {openPhotoDirectory} from './js/native/openPhotoDirectory';
import {PdfPreview} from './js/native/PdfPreview';
import {scanner} from './js/native/scanner';
import {selectPhoto} from './js/native/selectPhoto';
import {splash} from './js/native/splash';
import {createStorage} from './js/native/storage';
import {systemSettings} from './js/native/systemSettings';

if (!API_URL || (!__DEV__ && !API_URL.startsWith('https://'))) {
  throw new Error('API_URL must be set, and must use HTTPS in a release build.');
}

const services = {
  appSwitcher,
  biometrics,
  DatePicker,
  documentPicker,
  exportFiles: createExportFiles(),
  fonts,
  keychain,
  links,
  locale,
  network: createNetwork(API_URL),
  notifications: createNotifications(),
  openPhotoDirectory,
  PdfPreview,
  scanner,
  selectPhoto,
  splash,
  storage: createStorage(),
  systemSettings,
};

function PhoneApp() {
  return <App services={services} apiUrl={API_URL} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
