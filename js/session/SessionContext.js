import {createContext, useContext} from 'react';
import {useStore} from 'zustand';

export const SessionManagerContext = createContext(null);

/** Provides `{user, ...session}` to the screens of a signed-in account. See `openSession`. */
export const SessionContext = createContext(null);

export function useSessionManager() {
  return useContext(SessionManagerContext);
}

export function useSession() {
  return useContext(SessionContext);
}

export function useIsOffline() {
  return useStore(useSessionManager().connectivity, (state) => state.isOffline);
}
