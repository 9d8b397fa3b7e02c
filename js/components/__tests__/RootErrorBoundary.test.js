import {render, screen, userEvent} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Text} from 'react-native';
import {createI18n} from '../../locales/createI18n';
import {RootErrorBoundary} from '../RootErrorBoundary';

test('retrying after a rendering error renders the app again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error('Rendering failed.');
  });
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <RootErrorBoundary>
        <Content />
      </RootErrorBoundary>
    </I18nextProvider>,
  );
  Content.mockImplementation(() => <Text>Recovered</Text>);

  await userEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
