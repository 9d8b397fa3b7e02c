import {useEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {RootErrorBoundary} from './components/RootErrorBoundary';
import {ToastProvider} from './components/Toast';
import {AppLockGate} from './features/appLock/AppLockGate';
import {createI18n, LANGUAGE_STORAGE_KEY, selectLanguage} from './locales/createI18n';
import {RootNavigator} from './navigation/RootNavigator';
import {DeepLinkProvider} from './services/DeepLinkContext';
import {ServicesContext} from './services/ServicesContext';
import {createSessionManager} from './session/createSessionManager';
import {SessionManagerContext} from './session/SessionContext';
import {darkTheme, lightTheme} from './theme/themes';

/** Returns null until the language is known: the one chosen in Profile, or else the phone's. */
function useI18n({storage, locale}) {
  const [i18n, setI18n] = useState(null);
  useEffect(() => {
    storage
      .getMany([LANGUAGE_STORAGE_KEY])
      // The session manager reports a storage failure, on a screen that needs a language.
      .catch(() => ({}))
      .then((values) => setI18n(createI18n(values[LANGUAGE_STORAGE_KEY] ?? selectLanguage(locale.listLanguageTags()))));
  }, [storage, locale]);
  return i18n;
}

/** `services` holds the native capabilities, and `apiUrl` is the server's address without a trailing slash. */
export function App({services, apiUrl}) {
  const isDark = useColorScheme() === 'dark';
  const i18n = useI18n(services);
  const [sessionManager] = useState(() => createSessionManager({services, apiUrl}));
  useEffect(() => sessionManager.startManager(), [sessionManager]);

  if (!i18n) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <PaperProvider theme={isDark ? darkTheme : lightTheme}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <ServicesContext value={services}>
              <SessionManagerContext value={sessionManager}>
                <RootErrorBoundary onError={services.splash.hideSplash}>
                  <DeepLinkProvider>
                    <AppLockGate>
                      <ToastProvider>
                        <RootNavigator />
                      </ToastProvider>
                    </AppLockGate>
                  </DeepLinkProvider>
                </RootErrorBoundary>
              </SessionManagerContext>
            </ServicesContext>
          </PaperProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
