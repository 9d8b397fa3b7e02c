import {addEventListener, configure} from '@react-native-community/netinfo';

/** `subscribe` calls its listener with `isOffline`, and returns a function that unsubscribes. */
export function createNetwork(apiUrl) {
  // The default reachability check calls a third party.
  configure({reachabilityUrl: `${apiUrl}/health`, reachabilityTest: async (response) => response.status > 0});
  return {
    // Null means "not known yet", which must not block a sync.
    subscribe: (listener) =>
      addEventListener((state) => listener(state.isConnected === false || state.isInternetReachable === false)),
  };
}
