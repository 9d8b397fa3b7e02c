import {createDevice} from '../../../../dev/testing/createDevice';
import {buildExportText} from '../../../../dev/testing/exportFactories';
import {buildApplication} from '../../../../dev/testing/factories';
import {buildHomeProduct, buildRoutineCheck} from '../../../../dev/testing/routineFactories';
import {startInMemoryServer} from '../../../../dev/testing/startInMemoryServer';
import {InvalidValueError} from '../../../domain/jsonReaders';
import {parseDataExport} from '../../../domain/parseDataExport';
import {createImportChanges, planImport} from '../../../domain/planImport';

const EDITED_VALUES = [
  ...[undefined, null, true, 0, -1, 0.0005, 7, 1e21, [], [null], ['chin'], ['morning'], [0], {}, {chin: 1}],
  ...['', ' ', 'other', 'month', '\0', '\ud800', 'x'.repeat(41), 'x'.repeat(201), '😀'.repeat(2501), '__proto__'],
  ...['1899-12-31', '1900-01-01', '2199-12-31', '1900-01-01T00:00:00+14:00', '2024-12-12T24:60:00Z'],
  ...['2199-12-31T23:59:59-12:00', '00000000-0000-0000-0000-000000000001', '07891234567895'],
];

function buildRecords() {
  const product = buildHomeProduct({previousSchedules: [{until: '2024-12-05', slots: ['evening'], weekdays: [1]}]});
  const emptyKeys = ['productId', 'registrationNumber', 'gtin', 'professional', 'notes', 'patientNote', 'clinicName'];
  const application = buildApplication({
    ...Object.fromEntries(emptyKeys.map((key) => [key, null])),
    isProductUnknown: false,
    unit: 'other',
    unitLabel: 'syringe',
    regionAmounts: {lips_upper: 1.5},
  });
  return {
    applications: [application],
    homeProducts: [product],
    routineChecks: [buildRoutineCheck(product, '2024-12-12')],
  };
}

/** Returns one export text for each field of a record of `collection` and each of EDITED_VALUES. */
function listEditedExports(collection) {
  return Object.keys(buildRecords()[collection][0]).flatMap((key) =>
    EDITED_VALUES.map((value) => {
      const records = buildRecords();
      records[collection][0][key] = value;
      return buildExportText(records);
    }),
  );
}

/** Returns no changes for a file that is refused with the path of a value. */
async function listImportChanges(text, userId, store) {
  try {
    return await createImportChanges(planImport(parseDataExport(text), {userId, store}));
  } catch (error) {
    if (error instanceof InvalidValueError) {
      return [];
    }
    throw error;
  }
}

let server;

beforeAll(async () => {
  server = await startInMemoryServer();
});
afterAll(() => server.stopServer());

test.each(['applications', 'homeProducts', 'routineChecks'])(
  'the server accepts every edit of %s that the import accepts',
  async (collection) => {
    const account = await server.createAccount();
    const {store, runSync} = await createDevice({apiUrl: server.apiUrl, account});
    const texts = listEditedExports(collection);
    const changes = await Promise.all(texts.map((text) => listImportChanges(text, account.user.id, store)));
    await store.saveRecords(changes.flat());

    await runSync();

    expect(store.listRecords(collection).length).toBeGreaterThan(0);
    expect(store.listQueue()).toEqual([]);
  },
);
