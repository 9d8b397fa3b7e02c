import {fireEvent, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../../dev/fakes/createFakeServices';
import {buildApplication, buildUser} from '../../../../dev/testing/factories';
import {buildPhoto, PIXEL_DATA_URI} from '../../../../dev/testing/photos';
import {renderOfflineApp} from '../../../../dev/testing/renderApp';

/** Opens an application whose photos, one for each of `kinds`, are on the device. */
async function openApplication({kinds = [], overrides} = {}) {
  const application = buildApplication(overrides);
  const photos = kinds.map((kind) => buildPhoto(application, {kind}));
  const services = createFakeServices();
  const user = buildUser();
  await Promise.all(photos.map(({id}) => services.openPhotoDirectory(user.id).moveFile(PIXEL_DATA_URI, `${id}.image`)));
  const app = await renderOfflineApp({records: {applications: [application], photos}, services, user});
  const pressButton = async (name) => app.actor.press(await screen.findByRole('button', {name}));
  await pressButton(/Example Filler/);
  return {...app, pressButton};
}

test("the camera adds a photo of the chosen kind to a clinic's item", async () => {
  const {services, actor, pressButton, readRecords} = await openApplication({overrides: {source: 'clinic'}});
  services.selectPhoto.nextResults.push({dataUri: PIXEL_DATA_URI});

  await pressButton(/Adicionar foto/);
  await actor.press(screen.getByRole('radio', {name: 'Rótulo'}));
  await pressButton('Tirar foto');

  await screen.findByRole('button', {name: 'Rótulo, foto 1 de 1. Aguardando envio'});
  expect(services.selectPhoto.sources).toEqual(['camera']);
  expect(await readRecords('photos')).toMatchObject([{kind: 'label'}]);
});

test('a denied camera links to the settings, and leaves the library available', async () => {
  const {services, pressButton} = await openApplication();
  services.selectPhoto.nextResults.push({errorCode: 'camera_denied'}, {dataUri: PIXEL_DATA_URI});
  await pressButton(/Adicionar foto/);

  await pressButton('Tirar foto');
  await pressButton('Abrir ajustes');
  await pressButton('Escolher da galeria');

  expect(services.systemSettings.openCount).toBe(1);
  expect(await screen.findByText('1 de 6 fotos')).toBeVisible();
});

test('an application with six photos offers no more', async () => {
  await openApplication({kinds: Array(6).fill('before')});

  await screen.findByText('6 de 6 fotos');
  expect(screen.queryByRole('button', {name: /Adicionar foto/})).toBeNull();
});

test('a swipe in the viewer shows the next photo', async () => {
  const {pressButton} = await openApplication({kinds: ['before', 'after']});
  await pressButton(/^Antes/);
  const photo = await screen.findByRole('img', {name: 'Foto: Antes'});
  const createEvent = (pageX) => ({nativeEvent: {pageX, pageY: 0, locationX: pageX, locationY: 0, touches: [{pageX}]}});

  fireEvent(photo, 'responderGrant', createEvent(300));
  fireEvent(photo, 'responderRelease', createEvent(100));

  expect(await screen.findByRole('img', {name: 'Foto: Depois'})).toBeOnTheScreen();
});

test('a screen reader moves the divider in steps', async () => {
  const {pressButton} = await openApplication({kinds: ['before', 'after']});
  await pressButton('Comparar');

  fireEvent(await screen.findByRole('adjustable'), 'accessibilityAction', {nativeEvent: {actionName: 'increment'}});

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({text: '60% da foto da esquerda'});
});
