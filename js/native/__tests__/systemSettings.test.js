import {Linking} from 'react-native';
import {systemSettings} from '../systemSettings';

test("opening shows the app's page in the phone's settings", () => {
  systemSettings.open();

  expect(Linking.openSettings).toHaveBeenCalled();
});
