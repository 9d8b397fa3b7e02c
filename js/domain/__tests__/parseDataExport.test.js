import {readFileSync} from 'node:fs';
import {buildExportText} from '../../../dev/testing/exportFactories';
import {buildApplication} from '../../../dev/testing/factories';
import {buildHomeProduct, buildRoutineCheck} from '../../../dev/testing/routineFactories';
import {parseDataExport} from '../parseDataExport';
import {createSummaryJson} from '../summaryJson';

const FIXTURE_TEXT = readFileSync(require.resolve('../../../dev/testing/fixtures/export-v1.json'), 'utf8');

// The fixture's dates must not be in the future.
beforeAll(() => jest.useFakeTimers({now: Date.parse(JSON.parse(FIXTURE_TEXT).exportedAt)}));

function catchParseError(text) {
  try {
    parseDataExport(text);
  } catch (error) {
    return error;
  }
}

test('opens a version 1 export as the server wrote it', () => {
  const dataExport = parseDataExport(FIXTURE_TEXT);

  expect(dataExport.applications.map(({productName, batch}) => [productName, batch])).toEqual([
    ['', null],
    ['Fios Exemplo', 'F0417'],
    ['Toxina Exemplo', 'C7731-B'],
    ['Preenchedor Exemplo', 'L2291'],
  ]);
  expect(dataExport.homeProducts.map(({name}) => name)).toEqual(['Sérum Exemplo']);
  expect(dataExport.routineChecks).toHaveLength(3);
});

test.each([
  ['a byte order mark', `\ufeff${FIXTURE_TEXT}`],
  ['CRLF line endings', FIXTURE_TEXT.replaceAll('\n', '\r\n')],
  ['decomposed accents', FIXTURE_TEXT.normalize('NFD')],
])('a file with %s gives the same result', (_, text) => {
  expect(parseDataExport(text)).toEqual(parseDataExport(FIXTURE_TEXT));
});

test.each([
  ['an empty file', '', 'import_not_json'],
  ['a truncated file', FIXTURE_TEXT.slice(0, 900), 'import_not_json'],
  ['a file saved as Latin-1', Buffer.from(FIXTURE_TEXT, 'latin1').toString('utf8'), 'import_not_json'],
  ['the JSON value null', 'null', 'import_foreign'],
  ["another program's JSON", '{"version": 1, "applications": []}', 'import_foreign'],
  ['a Codex', createSummaryJson({history: [], homeProducts: []}), 'import_summary'],
  ['a newer version', buildExportText({version: 2, applications: null}), 'import_newer'],
  ["a clinic's export", buildExportText({account: {role: 'clinic'}}), 'import_clinic'],
])('refuses %s with its cause', (_, text, code) => {
  expect(catchParseError(text).code).toBe(code);
});

test.each([
  [{id: 7}, 'id'],
  [{date: '2024-02-30'}, 'date'],
  [{date: '2199-01-01'}, 'date'],
  [{type: 'surgery'}, 'type'],
  [{productName: ' '}, 'productName'],
  [{productName: {text: 'x'}}, 'productName'],
  [{batch: 'x'.repeat(41)}, 'batch'],
  [{amount: '1,5'}, 'amount'],
  [{amount: 0}, 'amount'],
  [{amount: 0.0001}, 'amount'],
  [{unit: null}, 'unit'],
  [{regionIds: []}, 'regionIds'],
  [{regionIds: ['chin', 'chin']}, 'regionIds'],
  [{regionIds: ['elbow']}, 'regionIds'],
  [{regionAmounts: {lips_upper: 1}}, 'regionAmounts'],
  [{gtin: '789'}, 'gtin'],
  [{createdAt: 'yesterday'}, 'createdAt'],
])('refuses an application with %j, and names the value', (overrides, key) => {
  const text = buildExportText({applications: [buildApplication(), buildApplication(overrides)]});

  expect(catchParseError(text).valuePath).toBe(`applications[1].${key}`);
});

test.each([
  [{slots: []}, 'slots'],
  [{weekdays: [7]}, 'weekdays'],
  [{previousSchedules: [null]}, 'previousSchedules[0]'],
  [{previousSchedules: Array(2).fill({until: '2024-12-05', slots: [], weekdays: [1]})}, 'previousSchedules'],
  [{archivedAt: '2199-01-01'}, 'archivedAt'],
])('refuses a home product with %j, and names the value', (overrides, key) => {
  const text = buildExportText({homeProducts: [buildHomeProduct(overrides)]});

  expect(catchParseError(text).valuePath).toBe(`homeProducts[0].${key}`);
});

test('refuses a check whose product is not in the file', () => {
  const text = buildExportText({routineChecks: [buildRoutineCheck(buildHomeProduct(), '2024-12-12')]});

  expect(catchParseError(text).valuePath).toBe('routineChecks[0].homeProductId');
});

test('refuses two applications with one id', () => {
  const application = buildApplication();

  expect(catchParseError(buildExportText({applications: [application, application]})).valuePath).toBe(
    'applications[1].id',
  );
});

test.each([{status: 'pending'}, {status: 'rejected'}, {removedAt: '2025-01-01T00:00:00Z'}])(
  'leaves out a clinic item with %j',
  (overrides) => {
    const text = buildExportText({applications: [buildApplication({source: 'clinic', ...overrides})]});

    expect(parseDataExport(text)).toMatchObject({applications: [], unconfirmedCount: 1});
  },
);
