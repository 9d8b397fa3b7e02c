import {createI18n} from '../js/locales/createI18n';
import {fillApplication, fillFields, getField, getVisibleText, pressButton} from './support/actions';
import {openNewApplication} from './support/applications';
import {expect, test} from './support/fixtures';
import {showCode} from './support/scanner';

const {t} = createI18n('pt-BR');
const UNKNOWN_EAN = {format: 'ean-13', value: '7890000000017'};

async function scanCode(page, code, frameCount) {
  await pressButton(page, 'Ler código de barras');
  await showCode(page, code, frameCount);
}

async function searchProduct(page, query) {
  await pressButton(page, 'Buscar no registro da ANVISA');
  await fillFields(page, {'Nome, marca ou nº de registro': query});
}

async function saveUnknownProduct(page) {
  await scanCode(page, UNKNOWN_EAN);
  await getVisibleText(page, 'Não encontramos este código').waitFor();
  await fillApplication(page, {productName: 'Gel Exemplo'});
  await pressButton(page, 'Salvar aplicação');
}

test('acceptance check 4: a scan with no match opens manual entry with the GTIN stored', async ({
  server,
  openDevice,
}) => {
  const page = await openNewApplication({server, openDevice});

  await saveUnknownProduct(page);
  await page.getByRole('button', {name: 'Gel Exemplo'}).click();

  await expect(getVisibleText(page, '07890000000017')).toBeVisible();
});

test("the next scan of an unknown GTIN finds the user's own product", async ({server, openDevice}) => {
  const page = await openNewApplication({server, openDevice});
  await saveUnknownProduct(page);
  await pressButton(page, 'Adicionar');

  await scanCode(page, UNKNOWN_EAN);

  await expect(getField(page, 'Nome do produto')).toHaveValue('Gel Exemplo');
});

test('a code on six frames is looked up once', async ({server, openDevice}) => {
  const page = await openNewApplication({server, openDevice});
  const lookups = [];
  page.on(
    'request',
    (request) => request.method() === 'GET' && request.url().includes('gtin=') && lookups.push(request),
  );

  await scanCode(page, UNKNOWN_EAN, 6);
  await getVisibleText(page, 'Não encontramos este código').waitFor();

  expect(lookups).toHaveLength(1);
});

test('a saved application keeps the registration number of the chosen product', async ({server, openDevice}) => {
  const page = await openNewApplication({server, openDevice});
  await searchProduct(page, 'mpt');
  await page.getByRole('button', {name: 'ULTRAFORMER MPT'}).click();

  await pressButton(page, 'Salvar aplicação');
  await page.getByRole('button', {name: 'ULTRAFORMER MPT'}).click();

  await expect(getVisibleText(page, '80380269016')).toBeVisible();
});

test('a product chosen from the server is found offline afterwards', async ({server, openDevice}) => {
  const page = await openNewApplication({server, openDevice});
  await searchProduct(page, 'cannula');
  await page.getByRole('button', {name: 'Rennova® Cannula'}).click();
  await page.context().setOffline(true);

  await searchProduct(page, 'rennova');

  await expect(page.getByRole('button', {name: /Rennova® Cannula|RENNOVA LIFT/})).toHaveCount(2);
});

test('a clinic fills an item from a DataMatrix', async ({server, openDevice}) => {
  const {code} = await server.sendRequest('POST', '/codes', {account: await server.createAccount()});
  const page = await openDevice(await server.createClinic());
  await fillFields(page, {[t('clinic.code.label')]: code});
  await pressButton(page, t('clinic.code.submit'));
  await pressButton(page, t('clinic.visit.addItem'));

  await scanCode(page, {format: 'data-matrix', value: '01078973168029391737063010C8123C3'});

  await expect(getField(page, 'Nome do produto')).toHaveValue('BOTOX');
  await expect(getField(page, 'Lote')).toHaveValue('C8123C3');
});
