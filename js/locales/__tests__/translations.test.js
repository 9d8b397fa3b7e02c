import {createFormatter} from '../createFormatter';
import {createI18n, selectLanguage} from '../createI18n';
import {english} from '../en';
import {portuguese} from '../pt-BR';

const formatter = createFormatter(createI18n('pt-BR').t, 'pt-BR');

function listKeys(translations) {
  return Object.entries(translations)
    .flatMap(([key, value]) => (typeof value === 'string' ? key : listKeys(value).map((child) => `${key}.${child}`)))
    .sort();
}

test('both languages have the same keys', () => {
  expect(listKeys(english)).toEqual(listKeys(portuguese));
});

test.each([
  [['en-US'], 'en'],
  [['pt-PT', 'en-US'], 'pt-BR'],
  [['es-AR'], 'pt-BR'],
])('a phone in %j uses %s', (languageTags, language) => {
  expect(selectLanguage(languageTags)).toBe(language);
});

test.each([
  ['day', '01/03/2021'],
  ['month', 'março de 2021'],
  ['year', '2021'],
])('a date with the precision %s shows as %s', (datePrecision, text) => {
  expect(formatter.formatApplicationDate({date: '2021-03-01', datePrecision})).toBe(text);
});

test('both sides of a pair get one label', () => {
  expect(formatter.listRegionLabels(['jaw_right', 'cheek_left', 'jaw_left'])).toEqual([
    'Maçã do rosto esquerda',
    'Mandíbula',
  ]);
});

test('an unknown error never shows its technical text', () => {
  expect(formatter.formatError(new Error('SQLITE_FULL'))).toBe('Algo deu errado. Tente de novo.');
});
