import {screen} from '@testing-library/react-native';
import {buildApplication} from '../../../../dev/testing/factories';
import {renderOfflineApp} from '../../../../dev/testing/renderApp';

const TOXIN = buildApplication({
  date: '2024-03-14',
  type: 'toxin',
  productName: 'Toxina A',
  unit: 'U',
  regionIds: ['forehead', 'glabella'],
  professional: 'Dra. Helena',
});

async function openNewForm(applications = [TOXIN]) {
  const {actor} = await renderOfflineApp({records: {applications}});
  await actor.press(screen.getByRole('button', {name: /Adicionar$/}));
  return {actor, pressChip: (name) => actor.press(screen.getByRole('radio', {name}))};
}

function readFields(...labels) {
  return labels.map((label) => screen.getByLabelText(label).props.value);
}

test('a recent product fills the name and the brand, and never a batch, an expiry or an amount', async () => {
  const {pressChip} = await openNewForm();

  await pressChip('Toxina A');

  expect(readFields('Nome do produto', 'Marca', 'Lote', 'Validade', 'Quantidade')).toEqual([
    'Toxina A',
    'Acme',
    '',
    '',
    '',
  ]);
});

test('a recent product replaces the selected type with its own', async () => {
  const {pressChip} = await openNewForm();
  await pressChip('Preenchedor');

  await pressChip('Toxina A');

  expect(screen.getByRole('radio', {name: 'Toxina'})).toBeChecked();
});

test('typing suggests an own product that the registry lacks', async () => {
  const {actor} = await openNewForm();
  await actor.paste(screen.getByLabelText('Nome do produto'), 'tox');

  await actor.press(screen.getByRole('button', {name: /Nome digitado/}));

  expect(readFields('Nome do produto')).toEqual(['Toxina A']);
});

test("a product's earlier regions are offered, and not selected", async () => {
  const {pressChip} = await openNewForm();

  await pressChip('Toxina A');

  expect(screen.getByRole('radio', {name: 'Testa, Glabela'})).not.toBeChecked();
});

test("one press selects a product's earlier regions", async () => {
  const {pressChip} = await openNewForm();
  await pressChip('Toxina A');

  await pressChip('Testa, Glabela');

  expect(screen.getAllByRole('button', {name: /^Remover (Testa|Glabela)$/})).toHaveLength(2);
});

test('a recent professional fills the field', async () => {
  const {pressChip} = await openNewForm();

  await pressChip('Dra. Helena');

  expect(readFields('Profissional')).toEqual(['Dra. Helena']);
});

test('a product that the history has on the same date gets a warning', async () => {
  const {actor, pressChip} = await openNewForm();
  await pressChip('Toxina A');

  await actor.paste(screen.getByLabelText('Data'), '14/3/24');

  expect(screen.getByText('Seu histórico já tem este produto nesta data.')).toBeOnTheScreen();
});

describe('a recent product that was recorded in vials', () => {
  const applications = [
    TOXIN,
    buildApplication({type: 'biostimulator', productName: 'Bio A', amount: 1, unit: 'other', unitLabel: 'frasco'}),
  ];

  test("fills that unit instead of the type's", async () => {
    const {pressChip} = await openNewForm(applications);

    await pressChip('Bio A');

    expect(readFields('Nome da unidade', 'Quantidade')).toEqual(['frasco', '']);
  });

  test('does not change the unit of a typed amount', async () => {
    const {actor, pressChip} = await openNewForm(applications);
    await pressChip('Bioestimulador');
    await actor.paste(screen.getByLabelText('Quantidade'), '8');

    await pressChip('Bio A');

    expect(screen.getByRole('button', {name: 'Unidade mL'})).toBeOnTheScreen();
  });

  test('does not pass its unit to the recent product that replaces it', async () => {
    const {pressChip} = await openNewForm(applications);
    await pressChip('Bio A');

    await pressChip('Toxina A');

    expect(screen.getByRole('button', {name: 'Unidade U'})).toBeOnTheScreen();
  });
});
