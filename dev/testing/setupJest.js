import {notifyManager, timeoutManager} from '@tanstack/react-query';
import {act, configure} from '@testing-library/react-native';
import {NativeModules, ReactNativeVersion} from 'react-native';
import {setFontScale} from './setFontScale';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// The preset reports version 1000, for which React Navigation uses the deprecated InteractionManager.
const {major, minor, patch} = ReactNativeVersion;
NativeModules.PlatformConstants.getConstants = () => ({reactNativeVersion: {major, minor, patch}, Version: 36});

// The preset reports a font scale of 2, which selects the layouts for large text.
beforeEach(() => setFontScale(1));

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

// React Query never cancels the delay before a retry, and such a timer would keep Jest's worker from exiting.
const queryTimers = [];
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    queryTimers.push(timer);
    return timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});
afterAll(() => queryTimers.forEach((timer) => clearTimeout(timer)));

configure({asyncUtilTimeout: 10000});
