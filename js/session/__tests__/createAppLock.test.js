import {createFakeBiometrics} from '../../../dev/fakes/biometrics';
import {createFakeStorage} from '../../../dev/fakes/storage';
import {createAccountStorage} from '../../store/createAccountStorage';
import {BACKGROUND_TIMEOUT_MS, createAppLock} from '../createAppLock';

async function launchApp(storage = createFakeStorage()) {
  const biometrics = createFakeBiometrics();
  const appLock = createAppLock({accountStorage: createAccountStorage(storage, 'user'), biometrics});
  await appLock.loadSetting();
  return {...appLock, biometrics, storage, getStatus: () => appLock.state.getState().status};
}

async function launchAppWithLock() {
  const appLock = await launchApp();
  await appLock.setEnabled(true);
  return appLock;
}

function simulateAppStatePeriod(appLock, durationMs, appState = 'background') {
  appLock.handleAppStateChange(appState);
  jest.setSystemTime(Date.now() + durationMs);
  appLock.handleAppStateChange('active');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the lock is disabled by default', async () => {
  expect((await launchApp()).getStatus()).toBe('disabled');
});

test('an enabled lock is locked on the next launch', async () => {
  const {storage} = await launchAppWithLock();

  expect((await launchApp(storage)).getStatus()).toBe('locked');
});

test('a failed read of the setting does not disable the lock', async () => {
  const {storage} = await launchAppWithLock();
  jest.spyOn(storage, 'getMany').mockRejectedValue(new Error('I/O error'));

  expect((await launchApp(storage)).getStatus()).toBe('unreadable');
});

test.each([
  [BACKGROUND_TIMEOUT_MS - 1, 'unlocked'],
  [BACKGROUND_TIMEOUT_MS, 'locked'],
  [-1, 'locked'],
])('after %i ms in the background the app is %s', async (durationMs, expectedStatus) => {
  const appLock = await launchAppWithLock();

  simulateAppStatePeriod(appLock, durationMs);

  expect(appLock.getStatus()).toBe(expectedStatus);
});

test('a disabled lock ignores the timeout', async () => {
  const appLock = await launchApp();

  simulateAppStatePeriod(appLock, BACKGROUND_TIMEOUT_MS);

  expect(appLock.getStatus()).toBe('disabled');
});

test('time behind an iOS system dialog does not count', async () => {
  const appLock = await launchAppWithLock();

  simulateAppStatePeriod(appLock, BACKGROUND_TIMEOUT_MS, 'inactive');

  expect(appLock.getStatus()).toBe('unlocked');
});

test('a slow prompt that backgrounds the app does not lock it again', async () => {
  const appLock = await launchApp((await launchAppWithLock()).storage);
  appLock.handleAppStateChange('background');
  jest.advanceTimersByTime(2 * BACKGROUND_TIMEOUT_MS);

  await appLock.unlockApp();
  appLock.handleAppStateChange('active');

  expect(appLock.getStatus()).toBe('unlocked');
});

test.each(['canceled', 'failed', 'invalidated', 'noPasscode'])(
  'the result %s leaves the app locked',
  async (result) => {
    const appLock = await launchApp((await launchAppWithLock()).storage);
    appLock.biometrics.setResult(result);

    await appLock.unlockApp();

    expect(appLock.getStatus()).toBe('locked');
  },
);

test('disabling the lock needs authentication', async () => {
  const appLock = await launchAppWithLock();
  appLock.biometrics.setResult('canceled');

  await appLock.setEnabled(false);

  expect((await launchApp(appLock.storage)).getStatus()).toBe('locked');
});
