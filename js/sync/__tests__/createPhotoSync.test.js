import {createFakeOpenPhotoDirectory} from '../../../dev/fakes/openPhotoDirectory';
import {createDevice} from '../../../dev/testing/createDevice';
import {buildApplication} from '../../../dev/testing/factories';
import {buildPhoto, NOT_AN_IMAGE_DATA_URI, PIXEL_DATA_URI} from '../../../dev/testing/photos';
import {startInMemoryServer} from '../../../dev/testing/startInMemoryServer';
import {waitUntil} from '../../../dev/testing/waitUntil';
import {ApiError} from '../../api/ApiError';
import {createPhotoFiles} from '../../store/createPhotoFiles';
import {createPhotoSync} from '../createPhotoSync';
import {createSyncEngine} from '../createSyncEngine';

const JPEG_BASE64_PATTERN = /^\/9j\//;

let server;
let account;
let application;
let devices;

beforeAll(async () => {
  server = await startInMemoryServer();
});
afterAll(() => server.stopServer());
beforeEach(async () => {
  devices = [];
  account = await server.createAccount();
  application = buildApplication();
  await server.pushRecords(account, {applications: [application]});
});
afterEach(() => {
  devices.forEach(({photoSync}) => photoSync.stopSync());
  return server.resetClock();
});

/** `runSync` exchanges only records, and `photoSync.requestSync` only files. */
async function createPhotoDevice({directory = createFakeOpenPhotoDirectory()('user'), ...options} = {}) {
  const device = await createDevice({apiUrl: server.apiUrl, account, ...options});
  const photoFiles = await createPhotoFiles({directory, store: device.store});
  const photoSync = createPhotoSync({...device, photoFiles, syncEngine: createSyncEngine(device)});
  photoSync.startSync();
  await device.runSync();
  devices.push({...device, directory, photoFiles, photoSync});
  return devices.at(-1);
}

async function addPhoto(device, sourcePath = PIXEL_DATA_URI) {
  const id = await device.photoFiles.addPhoto({applicationId: application.id, kind: 'before', sourcePath});
  await device.runSync();
  return {id};
}

async function readOnNewDevice(photo) {
  return (await createPhotoDevice()).photoSync.readPhotoBase64(photo);
}

test('another device reads an uploaded photo as JPEG', async () => {
  const device = await createPhotoDevice();
  const photo = await addPhoto(device);

  await device.photoSync.requestSync();

  expect(await readOnNewDevice(photo)).toMatch(JPEG_BASE64_PATTERN);
});

test("the server's image replaces the original", async () => {
  const device = await createPhotoDevice();
  const photo = await addPhoto(device);

  await device.photoSync.requestSync();

  expect(await device.directory.listNames()).toEqual([`${photo.id}.image`]);
});

test('the original is never read in place of the JPEG', async () => {
  const device = await createPhotoDevice();
  const photo = await addPhoto(device);

  await expect(device.photoSync.readPhotoBase64(photo)).rejects.toMatchObject({code: 'photo_not_uploaded'});
});

test('a photo is downloaded once', async () => {
  const firstDevice = await createPhotoDevice();
  const photo = await addPhoto(firstDevice);
  await firstDevice.photoSync.requestSync();
  const interceptRequest = jest.fn((config, send) => send());
  const {photoSync} = await createPhotoDevice({interceptRequest});

  await photoSync.readPhotoBase64(photo);
  await photoSync.readPhotoBase64(photo);

  expect(interceptRequest.mock.calls.filter(([{url}]) => url.startsWith('/photos'))).toHaveLength(1);
});

test('an upload survives a restart and an expired access token', async () => {
  const {storage, directory} = await createPhotoDevice();
  const photo = await addPhoto(devices[0]);
  const restartedDevice = await createPhotoDevice({storage, directory});
  await server.advanceClock(16 * 60);

  await restartedDevice.photoSync.requestSync();

  expect(await readOnNewDevice(photo)).toMatch(JPEG_BASE64_PATTERN);
});

test('an upload whose response is lost is retried without a trigger', async () => {
  const sendUpload = jest.fn((send) => send()).mockImplementationOnce((send) => send().then(() => Promise.reject({})));
  const device = await createPhotoDevice({
    interceptRequest: ({method}, send) => (method === 'put' ? sendUpload(send) : send()),
  });
  const photo = await addPhoto(device);

  await device.photoSync.requestSync();

  await waitUntil(device.photoFiles, () => !device.photoFiles.hasFile(photo.id, ['original']));
  expect(sendUpload).toHaveBeenCalledTimes(2);
});

test('a refused upload keeps its reason, and holds back no other', async () => {
  const device = await createPhotoDevice();
  const refusedPhoto = await addPhoto(device, NOT_AN_IMAGE_DATA_URI);
  await addPhoto(device);

  await device.photoSync.requestSync();

  expect(device.photoSync.uploads.getState()).toMatchObject([{record: refusedPhoto, error: {code: 'invalid_image'}}]);
});

test('after a rate-limited upload, the other photos wait for the retry', async () => {
  const {store, photoFiles} = await createPhotoDevice();
  await addPhoto(devices[0]);
  await addPhoto(devices[0]);
  const client = {request: jest.fn().mockRejectedValue(new ApiError({code: 'rate_limited', status: 429}))};
  const photoSync = createPhotoSync({client, store, photoFiles});

  await photoSync.requestSync();
  photoSync.stopSync();

  expect(client.request).toHaveBeenCalledTimes(1);
});

test('a photo that is deleted during its upload stays deleted', async () => {
  async function deleteDuringUpload({method}, send) {
    const response = await send();
    if (method === 'put') {
      await device.store.deleteRecord('photos', photo.id);
      await device.runSync();
    }
    return response;
  }
  const device = await createPhotoDevice({interceptRequest: deleteDuringUpload});
  const photo = await addPhoto(device);

  await device.photoSync.requestSync();

  expect(device.store.listRecords('photos')).toEqual([]);
});

test('after a server restore, a device uploads its copy of a lost image', async () => {
  const {store, photoFiles, photoSync, runSync} = await createPhotoDevice();
  const photo = buildPhoto(application);
  await store.applyPulledPage({changes: {photos: [photo]}, cursor: `${'0'.repeat(32)}.1`});
  await photoFiles.saveDownload(photo.id, 'image', await (await fetch(PIXEL_DATA_URI)).blob());

  await runSync();
  await photoSync.requestSync();

  expect(await readOnNewDevice(photo)).toMatch(JPEG_BASE64_PATTERN);
});
