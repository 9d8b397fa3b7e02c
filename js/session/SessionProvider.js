import {QueryClientProvider, useQuery} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {fetchProfile, updateProfile} from '../api/accounts';
import {PROFILE_QUERY_NAME} from './openSession';
import {useCatalogPrefetch} from './registryHooks';
import {SessionContext, useSessionManager} from './SessionContext';

/** Keeps the stored user current, and the language of the user's emails equal to the app's. */
function useProfileRefresh({client, queryClient}) {
  const {updateUser} = useSessionManager();
  const {language} = useTranslation().i18n;

  async function refreshProfile() {
    const storedUser = await fetchProfile(client);
    const user = storedUser.locale === language ? storedUser : await updateProfile(client, {locale: language});
    await updateUser(user);
    return user;
  }

  useQuery({queryKey: [PROFILE_QUERY_NAME, language], queryFn: refreshProfile, notifyOnChangeProps: []}, queryClient);
}

export function SessionProvider({session, user, children}) {
  const value = useMemo(() => ({...session, user}), [session, user]);
  useProfileRefresh(session);
  useCatalogPrefetch(session);

  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (appState) => appState === 'active' && session.refreshData(),
    );
    return () => subscription.remove();
  }, [session]);

  return (
    <SessionContext value={value}>
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
