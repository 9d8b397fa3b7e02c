import {randomUUID} from 'node:crypto';
import {v5 as createNameBasedUuid} from 'uuid';
import {createFakeStorage} from '../../../dev/fakes/storage';
import {buildExportText} from '../../../dev/testing/exportFactories';
import {buildApplication, buildUser} from '../../../dev/testing/factories';
import {buildDailyChecks, buildHomeProduct} from '../../../dev/testing/routineFactories';
import {createAccountStorage} from '../../store/createAccountStorage';
import {createStore} from '../../store/createStore';
import {parseDataExport} from '../parseDataExport';
import {createImportChanges, planImport} from '../planImport';
import {createCheckId} from '../routineIds';

const user = buildUser();
const application = buildApplication();
const product = buildHomeProduct();
const checks = buildDailyChecks(product, '2024-12-10', 3);
const RECORDS = {applications: [application], homeProducts: [product], routineChecks: checks};
const CLINIC_FIELDS = {source: 'clinic', clinicId: randomUUID(), visitId: randomUUID(), clinicName: 'Clínica Exemplo'};

let store;

beforeEach(async () => {
  store = await createStore({accountStorage: createAccountStorage(createFakeStorage(), user.id)});
});

async function importRecords(records) {
  const plan = planImport(parseDataExport(buildExportText(records)), {userId: user.id, store});
  await store.saveRecords(await createImportChanges(plan));
  return plan;
}

async function importClinicItem(overrides) {
  await importRecords({applications: [buildApplication({...CLINIC_FIELDS, ...overrides})]});
  return store.listRecords('applications')[0];
}

test('a new id derives from the source id and the user id', async () => {
  await importRecords(RECORDS);

  expect(store.listRecords('applications')[0].id).toBe(createNameBasedUuid(application.id, user.id));
});

test('a check takes its product id and its own id from the remapped product', async () => {
  await importRecords(RECORDS);

  const homeProductId = createNameBasedUuid(product.id, user.id);
  expect(store.listRecords('routineChecks')[0]).toMatchObject({
    homeProductId,
    id: createCheckId(homeProductId, '2024-12-10', 'morning'),
  });
});

test('importing twice adds nothing', async () => {
  await importRecords(RECORDS);

  expect(await importRecords(RECORDS)).toMatchObject({addedCount: 0, skippedCounts: {existing: 5}});
});

test("importing the account's own export adds nothing", async () => {
  await store.applyPulledPage({changes: RECORDS, cursor: 'cursor'});

  expect((await importRecords(RECORDS)).addedCount).toBe(0);
});

test('records that return from an account which imported them add nothing', async () => {
  await store.applyPulledPage({changes: RECORDS, cursor: 'cursor'});
  const account = {id: randomUUID(), role: 'patient'};
  const importedProduct = {...product, id: createNameBasedUuid(product.id, account.id)};

  const plan = await importRecords({
    account,
    applications: [{...application, id: createNameBasedUuid(application.id, account.id)}],
    homeProducts: [importedProduct],
    routineChecks: buildDailyChecks(importedProduct, '2024-12-10', 3),
  });

  expect(plan).toMatchObject({addedCount: 0, skippedCounts: {existing: 5}});
});

test('a missing check joins the product that the account already has', async () => {
  await store.applyPulledPage({changes: {homeProducts: [product]}, cursor: 'cursor'});

  await importRecords(RECORDS);

  expect(store.listRecords('routineChecks').map(({id}) => id)).toEqual(checks.map(({id}) => id));
});

test('a check that the account has unchecked stays unchecked', async () => {
  await store.applyPulledPage({changes: {...RECORDS, routineChecks: [{...checks[0], doneAt: null}]}, cursor: 'cursor'});

  await importRecords(RECORDS);

  expect(store.getRecord('routineChecks', checks[0].id).doneAt).toBeNull();
});

test('a product deleted after an import does not return, and neither do its checks', async () => {
  await importRecords(RECORDS);
  await store.deleteRecord('homeProducts', store.listRecords('homeProducts')[0].id);

  expect((await importRecords(RECORDS)).addedCount).toBe(0);
});

test("a clinic's item becomes self-entered, with no reference to the clinic", async () => {
  const record = await importClinicItem();

  expect(record.source).toBe('self');
  expect(Object.keys(record).filter((key) => /clinic|visit/.test(key))).toEqual([]);
});

test.each([
  [null, 'Clínica Exemplo'],
  ['Dra. Ana Exemplo', 'Clínica Exemplo · Dra. Ana Exemplo'],
  ['x'.repeat(200), 'Clínica Exemplo'],
])("the clinic's name joins the professional when both fit (case %#)", async (professional, expected) => {
  expect((await importClinicItem({professional})).professional).toBe(expected);
});
