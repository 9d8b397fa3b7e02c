import {notifyManager} from '@tanstack/react-query';
import {act, configure} from '@testing-library/react-native';
import {NativeModules, ReactNativeVersion} from 'react-native';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// The preset reports version 1000, for which React Navigation uses the deprecated InteractionManager.
const {major, minor, patch} = ReactNativeVersion;
NativeModules.PlatformConstants.getConstants = () => ({reactNativeVersion: {major, minor, patch}, Version: 36});

// The preset runs frames and ends native animations outside `act`, where lists and navigators then update their state.
global.requestAnimationFrame = (callback) =>
  setTimeout(() =>
    act(() => {
      callback(jest.now());
    }),
  );
NativeModules.NativeAnimatedModule.startAnimatingNode = (animationId, nodeTag, {frames}, onEnd) =>
  // The tab navigator's animation has one frame. Were it finished, a timer would update the state 32 ms later.
  requestAnimationFrame(() => onEnd({finished: frames?.length !== 1}));

// React Query notifies its observers from a timer.
notifyManager.setNotifyFunction(act);

configure({asyncUtilTimeout: 10000});
