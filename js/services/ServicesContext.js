import {createContext, useContext} from 'react';

/** Holds the native capabilities. Each file in `js/native/` documents one, and `dev/fakes/` has its fake. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
