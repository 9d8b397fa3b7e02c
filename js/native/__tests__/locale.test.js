import {locale} from '../locale';

jest.mock('react-native-localize', () => ({getLocales: () => [{languageTag: 'es-AR'}, {languageTag: 'pt-BR'}]}));

test("the language tags keep the phone's order", () => {
  expect(locale.listLanguageTags()).toEqual(['es-AR', 'pt-BR']);
});
