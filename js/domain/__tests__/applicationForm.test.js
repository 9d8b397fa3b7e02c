import {buildApplication} from '../../../dev/testing/factories';
import {buildApplicationContent, createFormValues, validateApplication} from '../applicationForm';

const OPTIONS = {today: '2027-06-10', language: 'pt-BR'};
const SPLIT = {
  regionIds: ['forehead', 'glabella'],
  hasRegionAmounts: true,
  regionAmounts: {forehead: '10', glabella: '20'},
};

function buildValues(overrides) {
  return {...createFormValues(buildApplication(), 'pt-BR'), ...overrides};
}

test.each([
  [{date: '11/06/2027'}, {date: 'futureDate'}],
  [{date: '07/2027'}, {date: 'futureDate'}],
  [{type: null}, {type: 'typeRequired'}],
  [{productName: '  '}, {productName: 'required'}],
  [{batch: 'x'.repeat(41)}, {batch: 'maxLength40'}],
  [{regionIds: []}, {regionIds: 'regionRequired'}],
  [{amount: '0'}, {amount: 'amountNotPositive'}],
  [{type: 'other', unit: null}, {amount: 'unitRequired'}],
  [{...SPLIT, amount: '31'}, {hasRegionAmounts: 'regionAmountsMismatch'}],
  [{...SPLIT, regionAmounts: {forehead: '10'}}, {regionAmounts: {glabella: 'required'}}],
])('%j is invalid: %j', (overrides, expectedErrors) => {
  expect(validateApplication(buildValues(overrides), OPTIONS)).toEqual(expectedErrors);
});

test.each([
  {date: '10/06/2027'},
  {date: '2027'},
  {expiryDate: '01/2020'},
  {type: 'technology', regionIds: []},
  {regionIds: ['unknown']},
  {productName: '', isProductUnknown: true},
  {...SPLIT, amount: '30'},
])('%j is valid', (overrides) => {
  expect(validateApplication(buildValues(overrides), OPTIONS)).toEqual({});
});

test('a clinic cannot give an approximate date', () => {
  expect(validateApplication(buildValues({date: '2026'}), {...OPTIONS, isClinic: true})).toEqual({
    date: 'incompleteDate',
  });
});

test.each([
  [{batch: ' ab-12 3 '}, {batch: 'ab-12 3'}],
  [{amount: ''}, {amount: null, unit: null}],
  [{type: 'toxin', unit: null}, {unit: 'U'}],
  [{unit: 'mL', unitLabel: 'frasco'}, {unitLabel: null}],
  [
    {...SPLIT, amount: ''},
    {amount: 30, regionAmounts: {forehead: 10, glabella: 20}},
  ],
  [{notes: 'a\0b\ud83d 😀'}, {notes: 'ab 😀'}],
])('%j is stored as %j', (overrides, expectedContent) => {
  expect(buildApplicationContent(buildValues(overrides), 'pt-BR')).toMatchObject(expectedContent);
});

test('opening and saving an application changes nothing', () => {
  const content = {date: '2021-03-01', datePrecision: 'month', amount: 1.125, regionAmounts: {lips_upper: 1.125}};

  expect(buildApplicationContent(createFormValues(buildApplication(content), 'pt-BR'), 'pt-BR')).toMatchObject(content);
});
