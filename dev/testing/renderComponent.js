import {act, render} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {createI18n} from '../../js/locales/createI18n';
import {lightTheme} from '../../js/theme/themes';

/** Renders one component with the theme, the Portuguese texts and the given safe area insets, but no session. */
export async function renderComponent(element, {insets = {top: 0, right: 0, bottom: 0, left: 0}} = {}) {
  render(
    <SafeAreaInsetsContext value={insets}>
      <I18nextProvider i18n={createI18n('pt-BR')}>
        <PaperProvider theme={lightTheme}>{element}</PaperProvider>
      </I18nextProvider>
    </SafeAreaInsetsContext>,
  );
  // A portal mounts its content asynchronously.
  await act(async () => {});
}
