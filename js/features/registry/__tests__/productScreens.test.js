import {act, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../../dev/fakes/createFakeServices';
import {buildApplication, buildUser} from '../../../../dev/testing/factories';
import {buildRegistryProduct} from '../../../../dev/testing/registryFactories';
import {renderOfflineApp} from '../../../../dev/testing/renderApp';
import {createAccountStorage} from '../../../store/createAccountStorage';
import {writeCatalog} from '../../../store/registryStorage';

const TOXIN = buildRegistryProduct({
  name: 'Toxina Exemplo',
  applicationType: 'toxin',
  registrationNumber: '100000001',
  gtins: ['07890000000017'],
});
const EXPIRED_FILLER = buildRegistryProduct({name: 'Gel Antigo', status: 'expired', validUntil: '2020-05-01'});

async function openForm({applications = [], cameraAccess = 'granted'} = {}) {
  const [services, user] = [createFakeServices(), buildUser()];
  services.scanner.setAccess(cameraAccess);
  const catalog = {products: [TOXIN, EXPIRED_FILLER], etag: '"1"', fetchedAt: TOXIN.fetchedAt};
  await writeCatalog(createAccountStorage(services.storage, user.id), catalog);
  const app = await renderOfflineApp({services, user, records: {applications}});
  await app.actor.press(screen.getByRole('button', {name: /^Adicionar( aplicação)?$/}));
  return app;
}

async function searchProduct(actor, query) {
  await actor.press(screen.getByRole('button', {name: 'Buscar no registro da ANVISA'}));
  await actor.paste(screen.getByLabelText('Nome, marca ou nº de registro'), query);
}

async function scanCodes({actor, services}, ...codes) {
  await actor.press(screen.getByRole('button', {name: 'Ler código de barras'}));
  await screen.findByLabelText('Área de leitura da câmera');
  for (const code of codes) {
    act(() => services.scanner.emitCode(code));
  }
}

async function readFields(...labels) {
  await screen.findByLabelText(labels[0]);
  return labels.map((label) => screen.getByLabelText(label).props.value);
}

test('two typed letters suggest a product, which fills name, brand and type', async () => {
  const {actor} = await openForm();
  await actor.paste(screen.getByLabelText('Nome do produto'), 'to');

  await actor.press(await screen.findByRole('button', {name: /Toxina Exemplo/}));

  expect(await readFields('Nome do produto', 'Marca')).toEqual(['Toxina Exemplo', 'Acme']);
  expect(screen.getByRole('radio', {name: 'Toxina'})).toBeChecked();
});

test('editing the name of a chosen product drops its registration number', async () => {
  const {actor} = await openForm();
  await searchProduct(actor, 'toxina');
  await actor.press(await screen.findByRole('button', {name: /Toxina Exemplo/}));
  await screen.findByText('100000001');

  await actor.paste(screen.getByLabelText('Nome do produto'), 'Outra');

  expect(screen.queryByText('100000001')).toBeNull();
});

test('the toggle shows an expired product with its label', async () => {
  const {actor} = await openForm();
  await searchProduct(actor, 'gel');
  await screen.findByText('Nenhum produto encontrado');

  await actor.press(screen.getByRole('checkbox', {name: 'Mostrar registros não vigentes'}));

  expect(await screen.findByRole('button', {name: /Gel Antigo/})).toHaveTextContent(/Registro não vigente/);
});

test('a search without results leads to free text', async () => {
  const {actor} = await openForm();
  await searchProduct(actor, 'Peeling de fenol');

  await actor.press(screen.getByRole('button', {name: 'Usar o nome como digitei'}));

  expect(await readFields('Nome do produto')).toEqual(['Peeling de fenol']);
});

test.each([
  [{productName: 'Meu gel'}, /Nome digitado/],
  [{productName: 'Meu gel', registrationNumber: EXPIRED_FILLER.registrationNumber}, /Registro não vigente/],
])('the recent product %j has the label %s', async (fields, label) => {
  const {actor} = await openForm({applications: [buildApplication(fields)]});

  await searchProduct(actor, 'meu');

  expect(await screen.findByRole('button', {name: /Meu gel/})).toHaveTextContent(label);
});

test('a DataMatrix fills product, batch and expiry', async () => {
  await scanCodes(await openForm(), {format: 'data-matrix', value: '01078900000000171727030110L2291'});

  expect(await readFields('Nome do produto', 'Lote', 'Validade')).toEqual(['Toxina Exemplo', 'L2291', '01/03/2027']);
});

test('the two codes of a split label are merged', async () => {
  await scanCodes(
    await openForm(),
    {format: 'code-128', value: ']C11727030110L2291'},
    {format: 'ean-13', value: '7890000000017'},
  );

  expect(await readFields('Nome do produto', 'Lote')).toEqual(['Toxina Exemplo', 'L2291']);
});

test('an EAN in the frame after a DataMatrix does not discard its batch', async () => {
  const app = await openForm();
  await scanCodes(app);

  act(() => {
    app.services.scanner.emitCode({format: 'data-matrix', value: '01078900000000171727030110L2291'});
    app.services.scanner.emitCode({format: 'ean-13', value: '7890000000017'});
  });

  expect(await readFields('Nome do produto', 'Lote')).toEqual(['Toxina Exemplo', 'L2291']);
});

test('a code of no product is explained, and the camera stays', async () => {
  const app = await openForm();

  await scanCodes(app, {format: 'qr-code', value: 'https://example.com/promotion'});

  expect(screen.getByText(/Este não é um código de produto/)).toBeOnTheScreen();
  expect(app.services.scanner.camera).not.toBeNull();
});

test('the torch button sets torchMode to on', async () => {
  const app = await openForm();
  await scanCodes(app);

  await app.actor.press(screen.getByRole('button', {name: 'Acender a lanterna'}));

  expect(app.services.scanner.camera.torchMode).toBe('on');
});

test('a denied camera links to the settings', async () => {
  const {actor, services} = await openForm({cameraAccess: 'denied'});
  await actor.press(screen.getByRole('button', {name: 'Ler código de barras'}));

  await actor.press(await screen.findByRole('button', {name: 'Abrir ajustes'}));

  expect(services.systemSettings.openCount).toBe(1);
});

test.each(['denied', 'unavailable'])('a camera that is %s leaves manual entry', async (cameraAccess) => {
  const {actor} = await openForm({cameraAccess});
  await actor.press(screen.getByRole('button', {name: 'Ler código de barras'}));

  await actor.press(await screen.findByRole('button', {name: 'Digitar os dados'}));

  expect(await screen.findByLabelText('Nome do produto')).toBeOnTheScreen();
});

describe('a recent product that is pressed after a scan', () => {
  const OWN_GTIN = '07890000000024';
  const applications = [
    buildApplication({productName: 'Gel A', gtin: OWN_GTIN}),
    buildApplication({productName: 'Gel B'}),
  ];

  async function pressAfterScan(gtin, productName) {
    const app = await openForm({applications});
    await scanCodes(app, {format: 'data-matrix', value: `01${gtin}1727030110L2291`});
    await screen.findByDisplayValue('L2291');
    await app.actor.press(screen.getByRole('radio', {name: productName}));
  }

  test.each([
    ['a registered', TOXIN.gtins[0]],
    ['an own', OWN_GTIN],
  ])('clears the package of %s product that it replaces', async (description, gtin) => {
    await pressAfterScan(gtin, 'Gel B');

    expect(await readFields('Nome do produto', 'Lote', 'Validade')).toEqual(['Gel B', '', '']);
    expect(screen.queryByText(gtin)).toBeNull();
  });

  test.each([
    ['the same product', OWN_GTIN],
    ['no known product', '07890000000031'],
  ])('keeps the package when the scan matched %s', async (description, gtin) => {
    await pressAfterScan(gtin, 'Gel A');

    expect(await readFields('Lote', 'Validade')).toEqual(['L2291', '01/03/2027']);
    expect(screen.getByText(gtin)).toBeOnTheScreen();
  });
});

test('typing suggests a registered own product before older own products', async () => {
  const olderApplications = ['Toxina X', 'Toxina Y', 'Toxina Z'].map((productName) =>
    buildApplication({productName, date: '2020-01-01'}),
  );
  const application = buildApplication({productName: TOXIN.name, registrationNumber: TOXIN.registrationNumber});
  const {actor} = await openForm({applications: [application, ...olderApplications]});

  await actor.paste(screen.getByLabelText('Nome do produto'), 'tox');

  expect(await screen.findByRole('button', {name: /100000001 · vigente/})).toBeOnTheScreen();
});
