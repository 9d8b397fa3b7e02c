import {createInstance} from 'i18next';
import {english} from './en';
import {portuguese} from './pt-BR';

export const LANGUAGES = ['pt-BR', 'en'];
export const LANGUAGE_STORAGE_KEY = 'language';

/** Returns the first supported language among the phone's `languageTags`, or Portuguese. */
export function selectLanguage(languageTags) {
  const supportedTag = languageTags.find((tag) => /^(pt|en)\b/.test(tag));
  return supportedTag?.startsWith('en') ? 'en' : 'pt-BR';
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'pt-BR',
    resources: {'pt-BR': {translation: portuguese}, en: {translation: english}},
    initAsync: false,
    // React Native renders text as text, so HTML escaping would only corrupt it.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
