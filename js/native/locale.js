import {getLocales} from 'react-native-localize';

export const locale = {
  /** Returns the phone's language tags, most preferred first. */
  listLanguageTags: () => getLocales().map(({languageTag}) => languageTag),
};
