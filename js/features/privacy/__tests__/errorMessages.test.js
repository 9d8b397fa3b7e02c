import {screen, waitFor} from '@testing-library/react-native';
import {buildExportText} from '../../../../dev/testing/exportFactories';
import {buildApplication} from '../../../../dev/testing/factories';
import {renderApp} from '../../../../dev/testing/renderApp';
import {startInMemoryServer} from '../../../../dev/testing/startInMemoryServer';

let server;

beforeAll(async () => {
  server = await startInMemoryServer();
});
afterAll(() => server.stopServer());

async function openProfileRow(rowName) {
  const {actor, services} = await renderApp({apiUrl: server.apiUrl, account: await server.createAccount()});
  const pressButton = async (name) => actor.press(await screen.findByRole('button', {name, disabled: false}));
  await screen.findByText('Nenhuma aplicação ainda');
  await actor.press(screen.getByRole('tab', {name: /Perfil/}));
  await pressButton(rowName);
  return {services, pressButton};
}

test("a new archive request clears the previous download's error", async () => {
  const {services, pressButton} = await openProfileRow('Exportar meus dados');
  jest.spyOn(services.exportFiles, 'downloadFile').mockRejectedValue(new Error('ENOSPC'));
  await pressButton('Preparar ZIP');
  await pressButton('Baixar ZIP');
  await screen.findByText(/Algo deu errado/);

  await pressButton('Preparar de novo');

  await waitFor(() => expect(screen.getByRole('button', {name: 'Preparar de novo'})).toBeEnabled());
  expect(screen.queryByText(/Algo deu errado/)).toBeNull();
});

test.each([
  [
    'an invalid record',
    {applications: [buildApplication(), buildApplication({date: 'x'})]},
    'danificado. A aplicação nº 2 tem um dado inválido. Exporte',
  ],
  ['an invalid value outside the records', {exportedAt: 'x'}, 'danificado. Exporte'],
])("a file with %s is refused in the user's words", async (description, content, expectedText) => {
  const {services, pressButton} = await openProfileRow('Importar dados');
  services.documentPicker.setNextFile({name: 'semblante.json', text: buildExportText(content)});

  await pressButton('Escolher arquivo');

  expect(await screen.findByText(expectedText, {exact: false})).toBeOnTheScreen();
});
