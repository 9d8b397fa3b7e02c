import {createContext, useContext} from 'react';

/** Holds the signed-in account's lock. See `createAppLock`. */
export const AppLockContext = createContext(null);

export function useAppLock() {
  return useContext(AppLockContext);
}
