import {screen} from '@testing-library/react-native';
import {buildApplication} from '../../../../dev/testing/factories';
import {renderOfflineApp} from '../../../../dev/testing/renderApp';
import {setFontScale} from '../../../../dev/testing/setFontScale';

test.each([
  [1, 2],
  [2, undefined],
])("at a font scale of %d the line limit of a card's product name is %s", async (fontScale, lineLimit) => {
  setFontScale(fontScale);

  await renderOfflineApp({records: {applications: [buildApplication()]}});

  expect(screen.getByText('Example Filler').props.numberOfLines).toBe(lineLimit);
});
