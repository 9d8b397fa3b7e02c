import {act, screen} from '@testing-library/react-native';
import {BackHandler, DeviceEventEmitter} from 'react-native';
import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {buildUser} from '../../../dev/testing/factories';
import {renderOfflineApp} from '../../../dev/testing/renderApp';
import {createAccountStorage} from '../../store/createAccountStorage';

const pressBackButton = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

async function openForm() {
  const {actor} = await renderOfflineApp();
  await actor.press(screen.getByRole('button', {name: 'Adicionar aplicação'}));
  return actor;
}

beforeEach(() => jest.spyOn(BackHandler, 'exitApp').mockReset());

test('back leaves an unchanged form', async () => {
  await openForm();

  await pressBackButton();

  expect(await screen.findByRole('heading', {name: 'Histórico'})).toBeOnTheScreen();
});

test('back asks before it leaves a changed form', async () => {
  const actor = await openForm();
  await actor.paste(screen.getByLabelText('Nome do produto'), 'Laser');

  await pressBackButton();

  expect(await screen.findByText('Descartar alterações?')).toBeOnTheScreen();
});

test('back closes a sheet, and not the screen below it', async () => {
  const actor = await openForm();
  await actor.paste(screen.getByLabelText('Nome do produto'), 'Laser');
  await pressBackButton();
  await screen.findByText('Descartar alterações?');

  await pressBackButton();

  expect(screen.queryByText('Descartar alterações?')).toBeNull();
  expect(screen.getByLabelText('Nome do produto')).toHaveDisplayValue('Laser');
});

test('back on the unlock screen leaves the app, still locked', async () => {
  const [services, user] = [createFakeServices(), buildUser()];
  await createAccountStorage(services.storage, user.id).writeValues({isAppLockEnabled: true});
  services.biometrics.setResult('canceled');
  await renderOfflineApp({services, user});

  await pressBackButton();

  expect(BackHandler.exitApp).toHaveBeenCalled();
  expect(screen.getByRole('heading', {name: 'Semblante bloqueado'})).toBeOnTheScreen();
});
