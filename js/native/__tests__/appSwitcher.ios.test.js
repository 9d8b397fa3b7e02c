import {Settings} from 'react-native';
import {readProjectFile} from '../../../dev/release/readProjectFile';
import {appSwitcher} from '../appSwitcher';

jest.mock('react-native/Libraries/Settings/Settings', () => ({default: {set: jest.fn()}}));

test('hiding sets the user default that SceneDelegate reads', () => {
  const [, key] = /UserDefaults\.standard\.bool\(forKey: "(\w+)"\)/.exec(
    readProjectFile('ios/Semblante/SceneDelegate.swift'),
  );

  appSwitcher.setContentHidden(true);

  expect(Settings.set).toHaveBeenCalledWith({[key]: true});
});
