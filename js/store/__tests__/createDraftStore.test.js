import {createFakeStorage} from '../../../dev/fakes/storage';
import {putDraftItem} from '../../domain/visitDraft';
import {createAccountStorage} from '../createAccountStorage';
import {createDraftStore} from '../createDraftStore';

const VISIT = {id: 'visit-1', patientName: 'Marina E.', reference: null, createdAt: '2026-06-10T12:00:00Z'};
const HALF_FILLED_ITEM = {id: 'item-1', values: {productName: 'Toxi'}};

function openDraftStore(storage, userId = 'clinic-1') {
  return createDraftStore({accountStorage: createAccountStorage(storage, userId)});
}

function saveItem(draftStore, item, visit = VISIT) {
  return draftStore.updateItems(visit, (items) => putDraftItem(items, item));
}

test('a half-filled item survives a restart', async () => {
  const storage = createFakeStorage();
  await saveItem(await openDraftStore(storage), HALF_FILLED_ITEM);

  expect((await openDraftStore(storage)).listItems(VISIT.id)).toEqual([HALF_FILLED_ITEM]);
});

test('a draft belongs to its visit', async () => {
  const draftStore = await openDraftStore(createFakeStorage());

  await saveItem(draftStore, HALF_FILLED_ITEM);

  expect(draftStore.listItems('visit-2')).toEqual([]);
});

test('another account on the device has no drafts', async () => {
  const storage = createFakeStorage();
  await saveItem(await openDraftStore(storage), HALF_FILLED_ITEM);

  expect((await openDraftStore(storage, 'clinic-2')).state.getState()).toEqual({});
});

test('overlapping updates all apply', async () => {
  const draftStore = await openDraftStore(createFakeStorage());

  await Promise.all([saveItem(draftStore, {id: 'item-1'}), saveItem(draftStore, {id: 'item-2'})]);

  expect(draftStore.listItems(VISIT.id)).toEqual([{id: 'item-1'}, {id: 'item-2'}]);
});

test('a failed write rejects, and does not block the next one', async () => {
  const storage = createFakeStorage();
  const draftStore = await openDraftStore(storage);
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));

  await expect(saveItem(draftStore, {id: 'item-1'})).rejects.toThrow('disk full');
  await saveItem(draftStore, {id: 'item-2'});

  expect(draftStore.listItems(VISIT.id)).toEqual([{id: 'item-2'}]);
});

test('a draft without items leaves nothing in the storage', async () => {
  const storage = createFakeStorage();
  const draftStore = await openDraftStore(storage);
  await saveItem(draftStore, HALF_FILLED_ITEM);

  await draftStore.updateItems(VISIT, () => []);

  expect(await storage.getAllKeys()).toEqual([]);
});
