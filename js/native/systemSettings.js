import {Linking} from 'react-native';

export const systemSettings = {
  /** Opens the app's page in the phone's settings, where a denied permission can be granted. */
  openSettings: () => Linking.openSettings(),
};
