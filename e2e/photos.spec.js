import {buildApplication} from '../dev/testing/factories';
import {getButton, getVisibleText, openTab, pressButton} from './support/actions';
import {expect, test} from './support/fixtures';
import {addPhoto, listPhotoFiles} from './support/photos';

async function createPatient(server) {
  const account = await server.createAccount();
  const applications = [
    buildApplication({productName: 'Preenchedor Exemplo'}),
    buildApplication({productName: 'Toxina Exemplo', date: '2023-05-02'}),
  ];
  await server.pushRecords(account, {applications});
  return account;
}

function openApplication(page, name = 'Preenchedor Exemplo') {
  return page.getByRole('button', {name}).click();
}

test('a photo added offline reaches a second device, and its deletion reaches the first', async ({
  server,
  openDevice,
}) => {
  const account = await createPatient(server);
  const page = await openDevice(account);
  await openApplication(page);
  await page.context().setOffline(true);
  await addPhoto(page, 'Antes');
  await expect(getButton(page, 'Antes, foto 1 de 1. Aguardando envio')).toBeVisible();

  await page.context().setOffline(false);
  const secondPage = await openDevice(await server.signIn(account.email));
  await openApplication(secondPage);
  await pressButton(secondPage, 'Antes, foto 1 de 1');
  await expect(secondPage.getByRole('img', {name: 'Foto: Antes'})).toBeVisible();

  await pressButton(secondPage, 'Excluir foto');
  await pressButton(secondPage, 'Excluir');
  await expect.poll(() => listPhotoFiles(page, account)).toEqual([]);
});

test('the slider compares photos of two applications', async ({server, openDevice}) => {
  const page = await openDevice(await createPatient(server));
  await openApplication(page, 'Toxina Exemplo');
  await addPhoto(page, 'Antes');
  await pressButton(page, 'Voltar');
  await openApplication(page);
  await addPhoto(page, 'Antes');
  await addPhoto(page, 'Depois');

  await pressButton(page, 'Comparar');
  await page.getByTestId('comparison-left').click();
  await page.getByRole('radio', {name: 'Antes, foto 1 de 1'}).click();
  await page.getByRole('slider').hover();
  await page.mouse.down();
  await page.mouse.move(78, 400);
  await page.mouse.up();

  await expect(page.getByTestId('comparison-left')).toContainText('Toxina Exemplo');
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '20');
});

test('signing out warns of a waiting upload, and then erases its file', async ({server, openDevice}) => {
  const account = await createPatient(server);
  const page = await openDevice(account);
  await page.route('**/photos/*/image', (route) => route.abort());
  await openApplication(page);
  await addPhoto(page, 'Antes');
  await pressButton(page, 'Voltar');
  await expect(getVisibleText(page, '1 alteração aguardando envio')).toBeVisible();

  await openTab(page, 'Perfil');
  await page.getByRole('button', {name: /^Sair/}).click();
  await expect(page.getByRole('dialog')).toContainText('1 alteração');
  await page.getByRole('dialog').getByRole('button', {name: /^Sair/}).click();

  await expect.poll(() => listPhotoFiles(page, account)).toEqual([]);
});
