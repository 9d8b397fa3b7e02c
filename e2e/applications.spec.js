import {buildApplication} from '../dev/testing/factories';
import {fillApplication, fillFields, getButton, getField, getVisibleText, pressButton} from './support/actions';
import {openNewApplication} from './support/applications';
import {expect, test} from './support/fixtures';

const DAY_MS = 24 * 60 * 60 * 1000;

function formatDate(time) {
  return new Date(time).toLocaleDateString('pt-BR', {timeZone: 'America/Sao_Paulo'});
}

async function saveAndOpenDetail(page, productName) {
  await pressButton(page, 'Salvar aplicação');
  await page.getByRole('button', {name: productName}).click();
}

test('acceptance check 3: a future date blocks the save', async ({server, openDevice}) => {
  const page = await openNewApplication({server, openDevice});
  await fillApplication(page, {fields: {Data: formatDate(Date.now() + DAY_MS)}});

  await pressButton(page, 'Salvar aplicação');

  await expect(page.getByRole('alert')).toHaveText('A data não pode estar no futuro.');
  await expect(page.getByRole('alert')).toBeInViewport();
});

test('acceptance check 10: an offline application reaches a second device', async ({server, openDevice}) => {
  const account = await server.createAccount();
  const firstDevice = await openDevice(account);
  const secondDevice = await openDevice(await server.signIn(account.email));
  await firstDevice.context().setOffline(true);
  await pressButton(firstDevice, 'Adicionar aplicação');
  await fillApplication(firstDevice, {fields: {Lote: 'L2291'}});
  await pressButton(firstDevice, 'Salvar aplicação');
  await expect(getButton(firstDevice, 'Offline · 1 alteração aguardando envio')).toBeVisible();
  await expect(secondDevice.getByText('Nenhuma aplicação ainda')).toBeVisible();

  await firstDevice.context().setOffline(false);

  await expect(secondDevice.getByRole('button', {name: 'Hialurônico Lips'})).toContainText('L2291');
});

test('an edit shows in the timeline', async ({server, openDevice}) => {
  const account = await server.createAccount();
  await server.pushRecords(account, {applications: [buildApplication()]});
  const page = await openDevice(account);
  await page.getByRole('button', {name: 'Example Filler'}).click();
  await pressButton(page, 'Editar');

  await fillFields(page, {Lote: 'NOVO1'});
  await pressButton(page, 'Salvar aplicação');
  await pressButton(page, 'Voltar');

  await expect(page.getByRole('button', {name: 'Example Filler'})).toContainText('NOVO1');
});

test('the timeline scrolls to a new application with an old date', async ({server, openDevice}) => {
  const account = await server.createAccount();
  await server.pushRecords(account, {applications: Array.from({length: 40}, () => buildApplication())});
  const page = await openDevice(account);
  await pressButton(page, 'Adicionar');
  await fillApplication(page, {fields: {Data: '1/9/22'}});

  await pressButton(page, 'Salvar aplicação');

  await expect(page.getByRole('button', {name: 'Hialurônico Lips'})).toBeInViewport();
});

test('the return key leads from the product to the amount', async ({server, openDevice}) => {
  const page = await openNewApplication({server, openDevice});
  await getField(page, 'Nome do produto').click();

  for (const label of ['Marca', 'Lote', 'Validade', 'Data', 'Quantidade']) {
    await page.keyboard.press('Enter');
    await expect(getField(page, label)).toBeFocused();
  }
});

test('a deleted application leaves the timeline', async ({server, openDevice}) => {
  const account = await server.createAccount();
  await server.pushRecords(account, {applications: [buildApplication()]});
  const page = await openDevice(account);
  await page.getByRole('button', {name: 'Example Filler'}).click();

  await pressButton(page, 'Excluir aplicação');
  await pressButton(page, 'Excluir');

  await expect(page.getByText('Nenhuma aplicação ainda')).toBeVisible();
});

test('a change that the server refuses can be fixed', async ({server, openDevice}) => {
  const page = await openNewApplication({server, openDevice});
  await page.clock.setSystemTime(Date.now() + 7 * DAY_MS);
  await fillApplication(page, {fields: {Data: formatDate(Date.now() + 5 * DAY_MS)}});
  await pressButton(page, 'Salvar aplicação');
  await page.getByRole('button', {name: 'não foi aceita'}).click();

  await expect(page.getByText('Confira o campo Data.')).toBeVisible();
  await pressButton(page, 'Corrigir');
  await fillFields(page, {Data: '01/02/2024'});
  await pressButton(page, 'Salvar aplicação');

  await expect(page.getByText('Tudo sincronizado')).toBeVisible();
});

test('a batch is found offline, without case, spaces or hyphens', async ({server, openDevice}) => {
  const account = await server.createAccount();
  await server.pushRecords(account, {
    applications: [buildApplication(), buildApplication({productName: 'Toxina A', batch: 'C7731-C3'})],
  });
  const page = await openDevice(account);
  await pressButton(page, 'Buscar');
  await page.context().setOffline(true);

  await fillFields(page, {'Buscar no histórico': 'c 7731c3'});

  await expect(page.getByRole('button', {name: /Toxina A|Example Filler/})).toHaveText([/Toxina A/]);
});

test('a region off the map satisfies the region rule', async ({server, openDevice}) => {
  const page = await openNewApplication({server, openDevice});
  await fillApplication(page, {type: 'Toxina', productName: 'Toxina A', regionIds: []});

  await pressButton(page, 'Lista de regiões');
  await page.getByRole('checkbox', {name: 'Axilas'}).click();
  await pressButton(page, 'Concluir');
  await pressButton(page, 'Salvar aplicação');

  await expect(page.getByRole('button', {name: 'Toxina A'})).toContainText('Axilas');
});

test('"both sides" adds the other side of a paired region', async ({server, openDevice}) => {
  const page = await openNewApplication({server, openDevice});
  await fillApplication(page, {regionIds: ['cheek_left']});

  await pressButton(page, 'Os dois lados');

  await expect(getButton(page, 'Remover Maçã do rosto direita')).toBeVisible();
});

test('a half-remembered application keeps its month and has no product', async ({server, openDevice}) => {
  const page = await openNewApplication({server, openDevice});
  await fillApplication(page, {productName: '', fields: {Data: '3/2021'}});

  await page.getByRole('checkbox', {name: 'Não lembro o produto'}).click();
  await pressButton(page, 'Salvar aplicação');

  await expect(page.getByRole('button', {name: 'Produto não lembrado'})).toContainText('março de 2021');
});

test.describe('amounts by region', () => {
  async function fillRegionAmounts(page, total) {
    await fillApplication(page, {
      type: 'Toxina',
      productName: 'Toxina A',
      regionIds: ['forehead', 'glabella'],
      fields: {Quantidade: total},
    });
    await page.getByRole('checkbox', {name: 'Informar a quantidade por região'}).click();
    await fillFields(page, {Testa: '10', Glabela: '20'});
  }

  test('show in the detail, with their sum as the amount', async ({server, openDevice}) => {
    const page = await openNewApplication({server, openDevice});
    await fillRegionAmounts(page, '');

    await saveAndOpenDetail(page, 'Toxina A');

    await expect(getVisibleText(page, 'Testa: 10 U Glabela: 20 U')).toBeVisible();
    await expect(page.getByText('30 U', {exact: true})).toBeVisible();
  });

  test('get a field error when they do not add up', async ({server, openDevice}) => {
    const page = await openNewApplication({server, openDevice});
    await fillRegionAmounts(page, '25');

    await pressButton(page, 'Salvar aplicação');

    await expect(page.getByRole('alert')).toHaveText('A soma das regiões é diferente da quantidade total.');
  });
});
