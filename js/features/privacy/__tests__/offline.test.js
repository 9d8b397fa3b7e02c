import {randomUUID} from 'node:crypto';
import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../../dev/fakes/createFakeServices';
import {buildApplication, buildUser} from '../../../../dev/testing/factories';
import {renderApp, renderOfflineApp} from '../../../../dev/testing/renderApp';

async function openProfileRow(name, options) {
  const {actor} = await renderOfflineApp(options);
  await actor.press(screen.getByRole('tab', {name: /Perfil/}));
  await actor.press(await screen.findByRole('button', {name}));
}

test('the notice opens from the sign-up screen while offline', async () => {
  const services = createFakeServices();
  services.network.setOffline(true);
  const {actor} = await renderApp({services});

  await actor.press(screen.getByRole('button', {name: 'Criar conta'}));
  await actor.press(await screen.findByRole('button', {name: 'Ler o aviso de privacidade'}));

  expect(await screen.findByRole('heading', {name: 'O que guardamos'})).toBeOnTheScreen();
});

test('the notice shows when the consent was given', async () => {
  await openProfileRow('Aviso de privacidade', {user: buildUser({consentedAt: '2025-06-11T00:30:00Z'})});

  expect(await screen.findByText('Você deu este consentimento em 10/06/2025, às 21:30 (versão 1).')).toBeOnTheScreen();
});

test('the export warns of a photo that has not been uploaded', async () => {
  const application = buildApplication();
  const photos = [
    {
      id: randomUUID(),
      applicationId: application.id,
      kind: 'before',
      createdAt: application.createdAt,
      uploadedAt: null,
    },
  ];

  await openProfileRow('Exportar meus dados', {records: {applications: [application], photos}});

  expect(await screen.findByText(/1 foto ainda não foi enviada/)).toBeOnTheScreen();
});

test.each([
  ['Exportar meus dados', 'Exportar arquivo'],
  ['Importar dados', 'Escolher arquivo'],
  ['Excluir conta', 'Excluir minha conta'],
])('%s needs a connection', async (rowName, actionName) => {
  await openProfileRow(rowName);

  expect(await screen.findByRole('button', {name: actionName})).toBeDisabled();
});
