import {Linking} from 'react-native';
import {systemSettings} from '../systemSettings';

test("opening shows the app's page in the phone's settings", () => {
  systemSettings.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
