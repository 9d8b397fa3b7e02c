import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {createFakeServices} from '../../../../dev/fakes/createFakeServices';
import {buildApplication, buildUser} from '../../../../dev/testing/factories';
import {renderOfflineApp} from '../../../../dev/testing/renderApp';
import {BACKGROUND_TIMEOUT_MS} from '../../../session/createAppLock';
import {createAccountStorage} from '../../../store/createAccountStorage';

const user = buildUser();
const getButton = (name) => screen.getByRole('button', {name});
const findLockHeading = () => screen.findByRole('heading', {name: 'Semblante bloqueado'});

async function createServicesWithLock(result) {
  const services = createFakeServices();
  await createAccountStorage(services.storage, user.id).writeValues({isAppLockEnabled: true});
  services.biometrics.setResult(result);
  return services;
}

async function launchWithLock(result, records) {
  const app = await renderOfflineApp({services: await createServicesWithLock(result), user, records});
  await act(async () => {});
  return app;
}

function changeAppState(appState) {
  return act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)));
}

async function leaveAndReturnAfterTimeout() {
  await changeAppState('background');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + BACKGROUND_TIMEOUT_MS);
  await changeAppState('active');
  clock.mockRestore();
}

async function confirmRecovery(actor) {
  await actor.press(getButton('Entrar com a conta'));
  await actor.press(await screen.findByRole('button', {name: 'Continuar'}));
}

beforeEach(() => AppState.addEventListener.mockClear());

test('a locked app hides its records from screen readers', async () => {
  await launchWithLock('canceled', {applications: [buildApplication({productName: 'Toxina Exemplo'})]});

  expect(await findLockHeading()).toBeOnTheScreen();
  expect(screen.queryByText('Toxina Exemplo')).toBeNull();
});

test('a canceled prompt does not reopen when the app becomes active', async () => {
  const {services} = await launchWithLock('canceled');

  await leaveAndReturnAfterTimeout();

  expect(services.biometrics.promptCount).toBe(1);
});

test('the content is hidden in the background, before any timeout', async () => {
  await launchWithLock('authenticated');

  await changeAppState('background');

  expect(screen.queryByRole('heading')).toBeNull();
});

test('the app switcher shows no content while the lock is enabled', async () => {
  const {services} = await launchWithLock('authenticated');

  expect(services.appSwitcher.isContentHidden).toBe(true);
});

test('an unsaved form survives a lock', async () => {
  const {actor, services} = await launchWithLock('authenticated');
  await actor.press(await screen.findByRole('button', {name: 'Adicionar aplicação'}));
  await actor.paste(screen.getByLabelText('Nome do produto'), 'Laser');
  services.biometrics.setResult('canceled');
  await leaveAndReturnAfterTimeout();

  services.biometrics.setResult('authenticated');
  await actor.press(getButton('Desbloquear'));

  expect(await screen.findByLabelText('Nome do produto')).toHaveDisplayValue('Laser');
});

test('an unreadable setting keeps the app locked', async () => {
  const services = await createServicesWithLock('authenticated');
  await services.storage.setMany({[`account/${user.id}/isAppLockEnabled`]: '{'});

  await renderOfflineApp({services, user});

  expect(await screen.findByText(/Não foi possível ler o ajuste/)).toBeOnTheScreen();
});

test('after the passcode was removed, signing in again keeps the local records', async () => {
  const {actor, readRecords} = await launchWithLock('invalidated', {applications: [buildApplication()]});

  await confirmRecovery(actor);
  await screen.findByText(/Sua sessão terminou/);

  expect(await readRecords('applications')).toHaveLength(1);
});

test('a recovery that cannot remove the credentials leaves the app locked', async () => {
  const {actor, services} = await launchWithLock('invalidated');
  jest.spyOn(services.storage, 'removeMany').mockRejectedValueOnce(new Error('I/O error'));
  await confirmRecovery(actor);

  await actor.press(await screen.findByRole('button', {name: 'Tentar de novo'}));

  expect(await findLockHeading()).toBeOnTheScreen();
});

test('a phone without a passcode is told to set one', async () => {
  const {actor, services} = await renderOfflineApp();
  services.biometrics.setResult('noPasscode');
  await actor.press(screen.getByRole('tab', {name: 'Perfil'}));

  await actor.press(screen.getByRole('switch', {name: /Bloqueio do app/}));

  expect(await screen.findByText(/não tem bloqueio de tela/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', {name: /Bloqueio do app/})).not.toBeChecked();
});
