import {NavigationContainer} from '@react-navigation/native';
import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {FailureScreen} from '../components/RootErrorBoundary';
import {Screen} from '../components/Screen';
import {SheetHost} from '../components/Sheet';
import {LoadingState} from '../components/states';
import {useToast} from '../components/Toast';
import {useDeepLink} from '../services/DeepLinkContext';
import {useServices} from '../services/ServicesContext';
import {useSessionManager} from '../session/SessionContext';
import {SessionProvider} from '../session/SessionProvider';
import {createNavigationTheme} from '../theme/themes';
import {useTheme} from '../theme/useTheme';
import {AuthNavigator} from './AuthNavigator';
import {ClinicNavigator} from './ClinicNavigator';
import {PatientNavigator} from './PatientNavigator';

const PASSWORD_RESET_STATE = {routes: [{name: 'Tabs'}, {name: 'ChangePassword', params: {isEmailVerified: true}}]};

/** The sheet host lies inside the session's providers, so that sheets can use the session. */
function Navigation({initialState, children}) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme} initialState={initialState}>
      <SheetHost>{children}</SheetHost>
    </NavigationContainer>
  );
}

function SignedInNavigation({session, user, entryReason}) {
  const {t} = useTranslation();
  const showToast = useToast();
  useDeepLink('signIn', () => showToast(t('auth.alreadySignedIn')));
  return (
    <SessionProvider session={session} user={user}>
      <Navigation initialState={entryReason === 'resetPassword' ? PASSWORD_RESET_STATE : undefined}>
        {user.role === 'clinic' ? <ClinicNavigator /> : <PatientNavigator />}
      </Navigation>
    </SessionProvider>
  );
}

export function RootNavigator() {
  const {t} = useTranslation();
  const {splash} = useServices();
  const {state, restoreSession} = useSessionManager();
  const {status, session, user, entryReason} = useStore(state);

  useEffect(() => {
    if (status !== 'loading') {
      splash.hideSplash();
    }
  }, [status, splash]);

  switch (status) {
    case 'signedIn':
      return <SignedInNavigation key={user.id} session={session} user={user} entryReason={entryReason} />;
    case 'signedOut':
      return (
        <Navigation>
          <AuthNavigator />
        </Navigation>
      );
    case 'failed':
      return <FailureScreen message={t('common.storeFailureMessage')} onRetry={restoreSession} />;
    default:
      return (
        <Screen>
          <LoadingState />
        </Screen>
      );
  }
}
