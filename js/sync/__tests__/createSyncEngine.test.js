import {createFakeStorage} from '../../../dev/fakes/storage';
import {buildApplication} from '../../../dev/testing/factories';
import {ApiError} from '../../api/ApiError';
import {createAccountStorage} from '../../store/createAccountStorage';
import {createStore} from '../../store/createStore';
import {createSyncEngine} from '../createSyncEngine';

const EMPTY_PAGE = {data: {changes: {}, cursor: 'cursor', hasMore: false}};
const SERVER_ERROR = new ApiError({code: 'service_unavailable', status: 503});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createEngine(request, options) {
  const store = await createStore({accountStorage: createAccountStorage(createFakeStorage(), 'user')});
  return {store, engine: createSyncEngine({client: {request}, store, ...options})};
}

test('a failed sync is retried until it succeeds', async () => {
  const request = jest
    .fn()
    .mockRejectedValueOnce(SERVER_ERROR)
    .mockRejectedValueOnce(SERVER_ERROR)
    .mockResolvedValue(EMPTY_PAGE);
  const {engine} = await createEngine(request);

  engine.requestSync();
  await jest.runAllTimersAsync();

  expect([request.mock.calls.length, engine.status.getState().error]).toEqual([3, null]);
});

test('retries back off to fewer than ten in the first minute', async () => {
  const request = jest.fn().mockRejectedValue(SERVER_ERROR);
  const {engine} = await createEngine(request);

  engine.requestSync();
  await jest.advanceTimersByTimeAsync(60000);

  expect(request.mock.calls.length).toBeLessThan(10);
});

test('nothing is sent while offline', async () => {
  const request = jest.fn();
  const {engine} = await createEngine(request, {isOffline: () => true});

  await engine.requestSync();

  expect(request).not.toHaveBeenCalled();
});

test('a 403 for the whole push marks its changes as failed', async () => {
  const request = jest
    .fn()
    .mockRejectedValueOnce(new ApiError({code: 'wrong_role', status: 403}))
    .mockResolvedValue(EMPTY_PAGE);
  const {engine, store} = await createEngine(request);
  await store.saveRecord('applications', buildApplication());

  await engine.requestSync();

  expect(store.listQueue()[0].error.code).toBe('wrong_role');
});
