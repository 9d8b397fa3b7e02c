import {createFakeOpenPhotoDirectory} from '../../../dev/fakes/openPhotoDirectory';
import {createFakeStorage} from '../../../dev/fakes/storage';
import {buildApplication} from '../../../dev/testing/factories';
import {PIXEL_DATA_URI} from '../../../dev/testing/photos';
import {waitUntil} from '../../../dev/testing/waitUntil';
import {createAccountStorage} from '../createAccountStorage';
import {createPhotoFiles} from '../createPhotoFiles';
import {createStore} from '../createStore';

const application = buildApplication();
let directory;
let storage;
let store;
let photoFiles;

beforeEach(async () => {
  directory = createFakeOpenPhotoDirectory()('user');
  storage = createFakeStorage();
  store = await createStore({accountStorage: createAccountStorage(storage, 'user')});
  await store.saveRecord('applications', application);
  photoFiles = await createPhotoFiles({directory, store});
});

function addPhoto() {
  return photoFiles.addPhoto({applicationId: application.id, kind: 'before', sourcePath: PIXEL_DATA_URI});
}

function waitForRemoval(files, photoId) {
  return waitUntil(files, () => !files.hasFile(photoId, ['original']));
}

test('the storage holds neither the bytes nor the path of a photo', async () => {
  await addPhoto();

  expect([...storage.values.values()].join()).not.toContain('data:');
});

test('of seven photos added at once, six are kept with their files', async () => {
  const results = await Promise.allSettled(Array.from({length: 7}, addPhoto));

  expect(results[6].reason.code).toBe('photo_limit_reached');
  expect(await directory.listNames()).toHaveLength(6);
});

test('a deleted application takes no photo', async () => {
  await store.deleteRecord('applications', application.id);

  await expect(addPhoto()).rejects.toMatchObject({code: 'not_found'});
});

test('a pulled deletion of the application removes the files', async () => {
  const photoId = await addPhoto();

  await store.applyServerRecord('applications', {id: application.id, deletedAt: application.updatedAt});

  await waitForRemoval(photoFiles, photoId);
  expect(await directory.listNames()).toEqual([]);
});

test('a file without a record is removed at launch', async () => {
  await directory.moveFile(PIXEL_DATA_URI, 'unknown.original');

  await waitForRemoval(await createPhotoFiles({directory, store}), 'unknown');

  expect(await directory.listNames()).toEqual([]);
});

test('a download that ends after its photo was deleted is dropped', async () => {
  await photoFiles.saveDownload('deleted', 'image', new Blob(['jpeg']));

  expect(await directory.listNames()).toEqual([]);
});

test('a download that ends after the erasure leaves no file', async () => {
  const photoId = await addPhoto();
  await photoFiles.eraseFiles();

  await expect(photoFiles.saveDownload(photoId, 'image', new Blob(['jpeg']))).rejects.toThrow('closed');

  expect(await directory.listNames()).toEqual([]);
});
