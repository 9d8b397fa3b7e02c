import BootSplash from 'react-native-bootsplash';
import {splash} from '../splash';

jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));

test('the splash fades out', () => {
  splash.hideSplash();

  expect(BootSplash.hide).toHaveBeenCalledWith({fade: true});
});
