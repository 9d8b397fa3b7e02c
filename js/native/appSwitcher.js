import {NativeModules, Platform, Settings} from 'react-native';

export const appSwitcher = {
  /** While `isHidden`, the system's list of recent apps shows none of the app's content. */
  setContentHidden(isHidden) {
    if (Platform.OS === 'android') {
      NativeModules.AppLock.setContentHidden(isHidden);
    } else {
      // SceneDelegate.swift reads this user default when the app becomes inactive.
      Settings.set({isContentHiddenInAppSwitcher: isHidden});
    }
  },
};
