import {buildApplication} from '../dev/testing/factories';
import {fillFields, getButton, getField, getVisibleText, pressButton} from './support/actions';
import {expect, test} from './support/fixtures';

const HELENA = 'Dra. Helena, Clínica Aurora';
const CAIO = 'Dr. Caio, Instituto Pele';
// A product with `query` is in the registry. `regionsLabel` is the label of the chip that repeats its regions.
const PRODUCTS = {
  BOTOX: {
    query: 'bot',
    regionIds: ['forehead', 'glabella', 'crows_feet_left', 'crows_feet_right'],
    regionsLabel: 'Testa, Glabela, Pés de galinha',
  },
  'Restylane Kysse': {
    query: 'kys',
    regionIds: ['lips_upper', 'lips_lower'],
    regionsLabel: 'Lábio superior, Lábio inferior',
  },
  Sculptra: {query: 'scu', regionIds: ['cheek_left', 'cheek_right'], regionsLabel: 'Maçãs do rosto'},
  'ULTRAFORMER MPT': {query: 'mpt', regionIds: ['neck']},
  'PROFHILO®': {query: 'prof', regionIds: ['neck']},
  'Peeling de cristal': {regionIds: []},
};
// The typed date, the stored date, the professional, the product, the batch and the amount.
const RECEIPT_LINES = [
  ['14/03/22', '2022-03-14', HELENA, 'BOTOX', 'C7731C3', 42],
  ['14/03/22', '2022-03-14', HELENA, 'Restylane Kysse', '21874', 1],
  ['22.07.2022', '2022-07-22', HELENA, 'BOTOX', 'C8102C3', 40],
  ['5/11/22', '2022-11-05', HELENA, 'BOTOX', null, 42],
  ['5/11/22', '2022-11-05', HELENA, 'Sculptra', '3J1844', null],
  ['18-03-2023', '2023-03-18', CAIO, 'BOTOX', 'C8455C3', 44],
  ['18-03-2023', '2023-03-18', CAIO, 'ULTRAFORMER MPT', null, null],
  ['18-03-2023', '2023-03-18', CAIO, 'Peeling de cristal', null, null],
  ['12 ago 23', '2023-08-12', CAIO, 'BOTOX', 'C8790C3', null],
  ['041223', '2023-12-04', CAIO, 'BOTOX', 'C9013C3', 44],
  ['041223', '2023-12-04', CAIO, 'Peeling de cristal', null, null],
  ['abr 2024', '2024-04-01', HELENA, 'Sculptra', null, null],
  ['9/10/24', '2024-10-09', HELENA, 'BOTOX', 'D0127C3', 42],
  ['9/10/24', '2024-10-09', HELENA, 'Restylane Kysse', '23310', 1],
  ['9/10/24', '2024-10-09', HELENA, 'PROFHILO®', 'P2409', 2],
].map(([dateText, date, professional, productName, batch, amount]) => ({
  dateText,
  date,
  professional,
  productName,
  batch,
  amount,
}));

function pressChip(page, name) {
  return page.getByRole('radio', {name, exact: true}).click();
}

async function enterNewProduct(page, productName) {
  const {query, regionIds} = PRODUCTS[productName];
  await fillFields(page, {'Nome do produto': query ?? productName});
  await (query ? page.getByRole('button', {name: productName}).click() : pressChip(page, 'Outro'));
  for (const id of regionIds) {
    await page.getByTestId(`region-${id}`).click();
  }
}

async function repeatProduct(page, productName) {
  const {regionsLabel} = PRODUCTS[productName];
  await pressChip(page, productName);
  if (regionsLabel) {
    await pressChip(page, regionsLabel);
  }
}

/** Enters only what the form has not kept from `earlierLines`, and uses a chip for whatever those already have. */
async function enterLine(page, line, earlierLines) {
  const isRepeated = (name) => earlierLines.some((earlierLine) => earlierLine[name] === line[name]);
  const isKept = (name) => earlierLines.at(-1)?.[name] === line[name];
  await (isRepeated('productName') ? repeatProduct : enterNewProduct)(page, line.productName);
  await fillFields(page, {
    ...(line.batch && {Lote: line.batch}),
    ...(!isKept('date') && {Data: line.dateText}),
    ...(line.amount && {Quantidade: String(line.amount)}),
    ...(!isRepeated('professional') && {Profissional: line.professional}),
  });
  if (isRepeated('professional') && !isKept('professional')) {
    await pressChip(page, line.professional);
  }
}

test('three years of receipts are entered without leaving the form', async ({server, openDevice}) => {
  const account = await server.createAccount();
  const page = await openDevice(account);
  await pressButton(page, 'Adicionar aplicação');

  for (const [index, line] of RECEIPT_LINES.entries()) {
    await enterLine(page, line, RECEIPT_LINES.slice(0, index));
    await pressButton(page, 'Salvar e adicionar outra');
    await getButton(page, 'Concluir').waitFor();
  }
  await pressButton(page, 'Concluir');

  const fetchApplications = async () => (await server.sendRequest('GET', '/sync', {account})).changes.applications;
  await expect.poll(fetchApplications).toMatchObject(
    RECEIPT_LINES.map(({date, professional, productName, batch, amount}) => ({
      date,
      professional,
      productName,
      batch,
      amount,
      regionIds: PRODUCTS[productName].regionIds,
    })),
  );
});

test.describe('on a small screen', () => {
  /** Opens the form of an account with six applications, and fills it with an older one. */
  async function openFilledForm(server, openDevice) {
    const account = await server.createAccount();
    const applications = Array.from({length: 6}, () => buildApplication({type: 'technology', productName: 'Laser'}));
    await server.pushRecords(account, {applications});
    const page = await openDevice(account);
    await page.setViewportSize({width: 320, height: 568});
    await page.getByRole('button', {name: 'Laser'}).first().waitFor();
    await pressButton(page, 'Adicionar');
    await pressChip(page, 'Laser');
    await fillFields(page, {Data: '14/03/2020'});
    return page;
  }

  test('the kept date is in view after "add another"', async ({server, openDevice}) => {
    const page = await openFilledForm(server, openDevice);

    await pressButton(page, 'Salvar e adicionar outra');

    await expect(getVisibleText(page, 'Data mantida: 14/03/2020')).toBeInViewport({ratio: 1});
  });

  test("the kept date's button focuses the date field", async ({server, openDevice}) => {
    const page = await openFilledForm(server, openDevice);
    await pressButton(page, 'Salvar e adicionar outra');

    await pressButton(page, 'Alterar a data');

    await expect(getField(page, 'Data')).toBeFocused();
  });

  test('the toast does not cover a new application at the end of the timeline', async ({server, openDevice}) => {
    const page = await openFilledForm(server, openDevice);

    await pressButton(page, 'Salvar aplicação');

    const card = page.getByRole('button', {name: '14 mar'});
    const toastBox = await page.getByRole('status').filter({hasText: 'Aplicação salva'}).boundingBox();
    const getCardBottom = () => card.boundingBox().then(({y, height}) => y + height);
    await expect.poll(getCardBottom).toBeLessThanOrEqual(toastBox.y);
  });
});
