import {randomUUID} from 'node:crypto';
import {createDevice} from '../../../dev/testing/createDevice';
import {createVisitParties} from '../../../dev/testing/createVisitDriver';
import {buildApplication} from '../../../dev/testing/factories';
import {startInMemoryServer} from '../../../dev/testing/startInMemoryServer';
import {replaceDuplicate} from '../../api/appointments';
import {pullPages} from '../pullPages';

let server;
let device;
let duplicate;
let item;

beforeAll(async () => {
  server = await startInMemoryServer();
});
afterAll(() => server.stopServer());
beforeEach(async () => {
  const account = await server.createAccount();
  duplicate = buildApplication({notes: 'First note'});
  await server.pushRecords(account, {applications: [duplicate]});
  const parties = await createVisitParties(server, {patient: account});
  [item] = (await parties.startVisit({items: [{}]})).items;
  device = await createDevice({apiUrl: server.apiUrl, account});
  await device.runSync();
});

function addPhoto() {
  const photo = {id: randomUUID(), applicationId: duplicate.id, kind: 'before', createdAt: new Date().toISOString()};
  return device.store.saveRecord('photos', photo);
}

function listPhotoParentIds() {
  return device.store.listRecords('photos').map((photo) => photo.applicationId);
}

test('a synced photo moves to the item', async () => {
  await addPhoto();
  await device.runSync();

  await replaceDuplicate(device.client, item, duplicate.id);
  await device.runSync();

  expect(listPhotoParentIds()).toEqual([item.id]);
});

test('a photo that is pushed after the replacement moves to the item', async () => {
  await addPhoto();

  await replaceDuplicate(device.client, item, duplicate.id);
  await device.runSync();

  expect([listPhotoParentIds(), device.store.listQueue()]).toEqual([[item.id], []]);
});

test('a queued photo survives the tombstone that is pulled before its push', async () => {
  await addPhoto();

  await replaceDuplicate(device.client, item, duplicate.id);
  await pullPages(device.client, device.store);
  await device.runSync();

  expect([listPhotoParentIds(), device.store.listQueue()]).toEqual([[item.id], []]);
});

test('a note that is pushed after the replacement joins the private note', async () => {
  await device.store.saveRecord('applications', {id: duplicate.id, notes: 'Second note'});

  await replaceDuplicate(device.client, item, duplicate.id);
  await device.runSync();

  expect(device.store.listRecords('applications')).toMatchObject([{patientNote: 'First note\n\nSecond note'}]);
});

test('a queued note survives the tombstone that is pulled before its push', async () => {
  await device.store.saveRecord('applications', {id: duplicate.id, notes: 'Second note'});

  await replaceDuplicate(device.client, item, duplicate.id);
  await pullPages(device.client, device.store);
  await device.runSync();

  expect(device.store.listRecords('applications')).toMatchObject([{patientNote: 'First note\n\nSecond note'}]);
});

test('a late note that does not fit the private note stays on the device as a failed change', async () => {
  const notes = 'x'.repeat(5000);
  await device.store.saveRecord('applications', {id: duplicate.id, notes});

  await replaceDuplicate(device.client, item, duplicate.id);
  await device.runSync();

  expect(device.store.listQueue()).toMatchObject([{record: {notes}, error: {code: 'notes_too_long'}}]);
});

test('photos do not move to a successor that the patient has deleted', async () => {
  await addPhoto();
  await replaceDuplicate(device.client, item, duplicate.id);
  await device.store.deleteRecord('applications', item.id);

  await pullPages(device.client, device.store);

  expect(listPhotoParentIds()).toEqual([]);
});
