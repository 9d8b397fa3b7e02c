import {createStore} from 'zustand/vanilla';

export function createFakeNetwork() {
  const state = createStore(() => ({isOffline: false}));
  return {
    subscribe(listener) {
      listener(state.getState().isOffline);
      return state.subscribe(({isOffline}) => listener(isOffline));
    },
    setOffline: (isOffline) => state.setState({isOffline}),
  };
}
