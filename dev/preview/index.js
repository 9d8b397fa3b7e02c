// The browser entry point. It passes fakes to the app, and exposes them as `window.services` to end-to-end tests.
import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import {AppRegistry} from 'react-native';
import {enableScreens} from 'react-native-screens';
import {App} from '../../js/App';
import {fontFamilies} from '../../js/theme/tokens';
import {createFakeServices} from '../fakes/createFakeServices';

/** A Map of strings that survives a reload. */
function createPersistentMap(name) {
  const prefix = `${name}:`;
  return {
    get: (key) => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: (key) => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

const getFontDataUrl = (family) => require(`../../assets/fonts/${family}.ttf`);

async function loadFont([family, url]) {
  document.fonts.add(await new FontFace(family, `url(${url})`).load());
}

async function startPreview() {
  // Phones detach inactive screens by default. Without this, a browser keeps their controls focusable.
  enableScreens();
  const readFont = async (family) => getFontDataUrl(family).split(',')[1];
  const services = createFakeServices({createMap: createPersistentMap, languageTags: navigator.languages, readFont});
  window.services = services;
  const reportConnectivity = () => services.network.setOffline(!navigator.onLine);
  window.addEventListener('online', reportConnectivity);
  window.addEventListener('offline', reportConnectivity);
  reportConnectivity();

  const textFonts = Object.values(fontFamilies).map((family) => [family, getFontDataUrl(family)]);
  await Promise.all([...textFonts, ['MaterialDesignIcons', iconFontUrl]].map(loadFont));

  const Preview = () => <App services={services} apiUrl={process.env.PREVIEW_API_URL} />;
  AppRegistry.registerComponent('Preview', () => Preview);
  AppRegistry.runApplication('Preview', {rootTag: document.getElementById('root')});
}

startPreview();
