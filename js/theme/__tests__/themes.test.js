import {MD3DarkTheme, MD3LightTheme} from 'react-native-paper';
import {darkTheme, lightTheme} from '../themes';

test.each([
  ['light', lightTheme, MD3LightTheme],
  ['dark', darkTheme, MD3DarkTheme],
])("the %s theme keeps none of Paper's colors but the black scrim", (name, theme, paperTheme) => {
  const inheritedRoles = Object.keys(paperTheme.colors).filter(
    (role) => theme.colors[role] === paperTheme.colors[role],
  );

  expect(inheritedRoles).toEqual(['scrim']);
});
