import {buildApplication} from '../../../dev/testing/factories';
import {buildHomeProduct} from '../../../dev/testing/routineFactories';
import {hasPrivateNotes, omitPrivateNotes, summarizeHistory} from '../summary';
import {createSummaryJson} from '../summaryJson';

function parseSummaryJson(content) {
  const defaults = {patientName: 'Marina Exemplo', history: [], homeProducts: [], includesPrivateNotes: false};
  return JSON.parse(createSummaryJson({...defaults, disclaimer: 'No advice.', ...content}));
}

test('types are ordered by their number of applications', () => {
  const {types} = summarizeHistory([buildApplication({type: 'toxin'}), buildApplication(), buildApplication()]);

  expect(types.map(({type, applications}) => [type, applications.length])).toEqual([
    ['filler', 2],
    ['toxin', 1],
  ]);
});

test('products are ordered by type, fillers first, and then by their latest application', () => {
  const history = [
    buildApplication({type: 'toxin', productName: 'Toxin'}),
    buildApplication({productName: 'New filler'}),
    buildApplication({type: 'biostimulator', productName: 'Biostimulator'}),
    buildApplication({productName: 'Old filler'}),
  ];

  const names = summarizeHistory(history).products.map(({applications}) => applications[0].productName);

  expect(names).toEqual(['New filler', 'Old filler', 'Biostimulator', 'Toxin']);
});

test('spellings of one product form one group', () => {
  const history = ['Ácido Exemplo', 'acido  exemplo®'].map((productName) => buildApplication({productName}));

  expect(summarizeHistory(history).products).toHaveLength(1);
});

test('products of different brands stay apart', () => {
  expect(summarizeHistory([buildApplication(), buildApplication({brand: 'Other'})]).products).toHaveLength(2);
});

test('a product lists each batch once, newest first', () => {
  const history = ['L-2291', null, 'l2291', 'L1873'].map((batch) => buildApplication({batch}));

  expect(summarizeHistory(history).products[0].batches).toEqual(['L-2291', 'L1873']);
});

test.each([
  [{source: 'self', notes: 'Mine'}, true],
  [{source: 'clinic', patientNote: 'Mine'}, true],
  [{source: 'clinic', notes: 'Theirs'}, false],
])('%j has private notes: %s', (fields, expected) => {
  expect(hasPrivateNotes(buildApplication(fields))).toBe(expected);
});

test.each([
  ['self', null],
  ['clinic', 'Notes'],
])('without private notes, an application from %s has the notes %j', (source, notes) => {
  const application = buildApplication({source, notes: 'Notes', patientNote: 'Mine'});

  expect(omitPrivateNotes(application)).toMatchObject({notes, patientNote: null});
});

test('the JSON names its format and has the disclaimer', () => {
  expect(parseSummaryJson({})).toMatchObject({format: 'semblante-codex', formatVersion: 1, disclaimer: 'No advice.'});
});

test.each([
  ['day', '2021-01-01'],
  ['month', '2021-01'],
  ['year', '2021'],
])('the JSON gives a date with the precision %s as %s', (datePrecision, date) => {
  const {applications} = parseSummaryJson({history: [buildApplication({date: '2021-01-01', datePrecision})]});

  expect(applications[0]).toMatchObject({date, datePrecision});
});

test('the JSON leaves out a field that its format does not have', () => {
  const {applications} = parseSummaryJson({history: [buildApplication({rejectReason: 'Private'})]});

  expect(applications[0]).not.toHaveProperty('rejectReason');
});

test('the JSON separates the routine from the product history', () => {
  const homeProducts = [buildHomeProduct(), buildHomeProduct({name: 'Old Cream', archivedAt: '2025-02-01'})];

  expect(parseSummaryJson({homeProducts})).toMatchObject({
    homeRoutine: [{name: 'Example Serum'}],
    homeProductHistory: [{name: 'Old Cream', periodsOfUse: [{startDate: '2024-12-01', endDate: '2025-02-01'}]}],
  });
});

test('the JSON lists the most recently applied product first, whatever its type', () => {
  const history = [buildApplication({type: 'toxin'}), buildApplication({type: 'filler'})];

  expect(parseSummaryJson({history}).products.map(({type}) => type)).toEqual(['toxin', 'filler']);
});
