import {NativeModules} from 'react-native';
import {appSwitcher} from '../appSwitcher';

test("hiding calls the app's native module", () => {
  NativeModules.AppLock = {setContentHidden: jest.fn()};

  appSwitcher.setContentHidden(true);

  expect(NativeModules.AppLock.setContentHidden).toHaveBeenCalledWith(true);
});
