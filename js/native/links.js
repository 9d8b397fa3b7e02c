import {Linking} from 'react-native';

export const links = {
  /** Calls `listener` with the URL that launched the app and with every later one. Returns a function that unsubscribes. */
  subscribe(listener) {
    Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({url}) => listener(url));
    return () => subscription.remove();
  },
  openUrl: (url) => Linking.openURL(url),
};
