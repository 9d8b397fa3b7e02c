import {PASSWORD} from '../dev/testing/createServerDriver';
import {buildApplication} from '../dev/testing/factories';
import {fillFields, getButton, getVisibleText, openTab, pressButton} from './support/actions';
import {readShadedRegions} from './support/faceMap';
import {expect, test} from './support/fixtures';
import {addPhoto} from './support/photos';
import {createPatientWithHistory, setPickedFile} from './support/privacy';
import {readSharedFile} from './support/sharedFiles';

const DELETED_MESSAGE = 'os dados deste aparelho foram apagados';

async function openProfileRow(page, name) {
  await openTab(page, 'Perfil');
  await pressButton(page, name);
}

async function deleteAccount(page) {
  await openProfileRow(page, 'Excluir conta');
  await pressButton(page, 'Excluir minha conta');
  await pressButton(page, 'Excluir definitivamente');
}

async function exportData(page) {
  await openProfileRow(page, 'Exportar meus dados');
  await pressButton(page, 'Exportar arquivo');
  return (await readSharedFile(page)).bytes.toString();
}

async function previewImport(page, text) {
  await openProfileRow(page, 'Importar dados');
  await setPickedFile(page, text);
  await pressButton(page, 'Escolher arquivo');
}

async function importData(page, text) {
  await previewImport(page, text);
  await pressButton(page, 'Importar');
  await getVisibleText(page, 'Dados importados').waitFor();
}

/** Returns what the Timeline, Map and Routine tabs show, without the clinic's name: an imported item is self-entered. */
async function readTabs(page) {
  const cards = page.getByRole('button', {name: /Exemplo|Produto não lembrado/});
  await openTab(page, 'Histórico');
  await expect(cards).toHaveCount(4);
  const timeline = (await cards.allInnerTexts()).map((text) => text.replace('\nClínica Exemplo', ''));
  await openTab(page, 'Mapa');
  const map = await readShadedRegions(page);
  await openTab(page, 'Rotina');
  return {timeline, map, streak: await page.getByTestId('streak').textContent()};
}

function listStoredKeys(page, account) {
  return page.evaluate((userId) => Object.keys(localStorage).filter((key) => key.includes(userId)), account.user.id);
}

test('acceptance check 12: a deletion request signs the user out, and sign-in is refused', async ({
  server,
  openDevice,
}) => {
  const account = await server.createAccount();
  const page = await openDevice(account);

  await deleteAccount(page);
  await pressButton(page, 'Já tenho conta');
  await fillFields(page, {'E-mail': account.email, Senha: PASSWORD});
  await pressButton(page, 'Entrar');

  await expect(page.getByRole('alert')).toContainText('não é mais possível entrar');
});

test("the user's other device erases its data at once", async ({server, openDevice}) => {
  const account = await createPatientWithHistory(server);
  const otherPage = await openDevice(await server.signIn(account.email));
  await getVisibleText(otherPage, 'Fios Exemplo').waitFor();

  await deleteAccount(await openDevice(account));

  await expect(getVisibleText(otherPage, DELETED_MESSAGE)).toBeVisible();
  expect(await listStoredKeys(otherPage, account)).toEqual([]);
});

test('a device that was offline until after the erasure erases its data', async ({server, openDevice}) => {
  const account = await createPatientWithHistory(server);
  const page = await openDevice(await server.signIn(account.email));
  await getVisibleText(page, 'Fios Exemplo').waitFor();
  await page.context().setOffline(true);
  await server.sendRequest('POST', '/me/deletion', {account});
  await server.advanceClock(8 * 24 * 60 * 60);
  expect((await server.waitForMail(account.email, 3)).subject).toContain('foi apagada');

  await page.context().setOffline(false);

  await expect(getVisibleText(page, DELETED_MESSAGE)).toBeVisible();
  expect(await listStoredKeys(page, account)).toEqual([]);
});

test('the public page deletes an account through an emailed link', async ({server, page}) => {
  const {email} = await server.createAccount();
  await page.goto(`${server.apiUrl}/account-deletion/pt-BR`);
  await fillFields(page, {'E-mail da conta': email});
  await pressButton(page, 'Enviar link');

  await page.goto((await server.waitForMail(email, 2)).link);
  await pressButton(page, 'Excluir minha conta');

  await page.getByRole('heading', {name: 'Pedido recebido'}).waitFor();
  await expect(server.signIn(email)).rejects.toThrow('account_deleted');
});

test('an export imported into a new account gives the same timeline, map and streak', async ({server, openDevice}) => {
  const sourcePage = await openDevice(await createPatientWithHistory(server));
  const expectedTabs = await readTabs(sourcePage);
  const text = await exportData(sourcePage);
  const account = await server.createAccount();

  await importData(await openDevice(account), text);

  // A second device shows only what the server has accepted.
  expect(await readTabs(await openDevice(await server.signIn(account.email)))).toEqual(expectedTabs);
  expect(expectedTabs.streak).toContain('3 dias');
});

test.describe('an imported application', () => {
  for (const [description, productName, texts] of [
    ['its amounts by region and unit label', 'Fios Exemplo', ['março de 2021', 'Papada: 4 fios']],
    ['a confirmed correction', 'Toxina Exemplo', ['C7731-B', 'Glabela: 20 U']],
    ["a replaced duplicate's note", 'Preenchedor Exemplo', ['Inchaço por dois dias', 'Clínica Exemplo · Dra. Ana']],
  ]) {
    test(`keeps ${description}`, async ({server, openDevice}) => {
      const dataExport = await server.sendRequest('GET', '/me/export', {
        account: await createPatientWithHistory(server),
      });
      const page = await openDevice(await server.createAccount());
      await importData(page, JSON.stringify(dataExport));

      await page.getByRole('button', {name: productName}).click();

      for (const text of texts) {
        await expect(getVisibleText(page, text).last()).toBeVisible();
      }
    });
  }
});

test("an account's own export has nothing to import", async ({server, openDevice}) => {
  const account = await createPatientWithHistory(server);
  const page = await openDevice(account);

  await previewImport(page, JSON.stringify(await server.sendRequest('GET', '/me/export', {account})));

  await expect(getVisibleText(page, 'não tem nada de novo')).toBeVisible();
  await expect(getButton(page, 'Importar')).toBeHidden();
});

test('the import waits for a completed sync', async ({server, openDevice}) => {
  const account = await createPatientWithHistory(server);
  const page = await openDevice(account);
  await page.route('**/sync?*', (route) => route.abort());

  await previewImport(page, JSON.stringify(await server.sendRequest('GET', '/me/export', {account})));

  await expect(page.getByRole('heading', {name: 'Nada foi importado'})).toBeVisible();
});

test('the worker builds an archive with the photos', async ({server, openDevice}) => {
  const account = await server.createAccount();
  await server.pushRecords(account, {applications: [buildApplication()]});
  const page = await openDevice(account);
  await page.getByRole('button', {name: 'Example Filler'}).click();
  const upload = page.waitForResponse((response) => response.request().method() === 'PUT');
  await addPhoto(page, 'Antes');
  await upload;
  await pressButton(page, 'Voltar');

  await openProfileRow(page, 'Exportar meus dados');
  await pressButton(page, 'Preparar ZIP');
  await pressButton(page, 'Baixar ZIP');

  const {mimeType, bytes} = await readSharedFile(page);
  expect(mimeType).toBe('application/zip');
  expect(bytes.includes('photos/2024-12-12-before-')).toBe(true);
});
