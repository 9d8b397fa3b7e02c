import {act, screen} from '@testing-library/react-native';
import {buildRegistryProduct} from '../../../../dev/testing/registryFactories';
import {renderOfflineApp} from '../../../../dev/testing/renderApp';
import {buildHomeProduct, buildRoutineCheck} from '../../../../dev/testing/routineFactories';
import * as registryApi from '../../../api/registry';
import {getToday} from '../../../domain/calendarDates';

const EAN = '7890000000017';
const product = buildHomeProduct({name: 'Sérum Exemplo'});

async function openProducts(records) {
  const app = await renderOfflineApp({records});
  const pressButton = async (name) => app.actor.press(await screen.findByRole('button', {name}));
  await app.actor.press(screen.getByRole('tab', {name: /Rotina/}));
  await pressButton(/Meus produtos/);
  return {...app, pressButton};
}

async function scanCode({pressButton, services}, value = EAN) {
  await pressButton(/Ler código de barras/);
  await screen.findByLabelText('Área de leitura da câmera');
  await act(async () => services.scanner.emitCode({format: 'ean-13', value}));
}

test('a product can be limited to some weekdays', async () => {
  const {actor, pressButton, readRecords} = await openProducts({homeProducts: [product]});
  await pressButton(/Sérum Exemplo/);
  await pressButton(/Editar/);

  await actor.press(screen.getByRole('checkbox', {name: 'Domingo'}));
  await pressButton('Salvar produto');
  await screen.findByText('Produto salvo');

  expect(await readRecords('homeProducts')).toMatchObject([
    {weekdays: [1, 2, 3, 4, 5, 6], previousSchedules: [{until: getToday()}]},
  ]);
});

test('a product archived on a past date shows its period in the history', async () => {
  const {actor, pressButton} = await openProducts({homeProducts: [product]});
  await pressButton(/Sérum Exemplo/);
  await pressButton(/Arquivar produto/);

  await actor.paste(screen.getByLabelText('Primeiro dia sem o produto'), '15/03/2025');
  await pressButton('Arquivar');
  await actor.press(await screen.findByRole('radio', {name: 'Histórico · 1'}));

  expect(await screen.findByText('01/12/2024 a 15/03/2025')).toBeOnTheScreen();
});

test('a restored product keeps its earlier period', async () => {
  const {actor, pressButton} = await openProducts({homeProducts: [{...product, archivedAt: '2025-03-15'}]});
  await actor.press(screen.getByRole('radio', {name: 'Histórico · 1'}));
  await pressButton(/Sérum Exemplo/);

  await pressButton(/Voltar a usar/);

  expect(await screen.findByText(/01\/12\/2024 a 15\/03\/2025\s+Desde/)).toBeOnTheScreen();
});

test('a confirmed deletion also removes the checks', async () => {
  const routineChecks = [buildRoutineCheck(product, '2024-12-12')];
  const {pressButton, readRecords} = await openProducts({homeProducts: [product], routineChecks});
  await pressButton(/Sérum Exemplo/);

  await pressButton(/Excluir produto/);
  await pressButton('Excluir');
  await screen.findAllByText('Produto excluído');

  expect([await readRecords('homeProducts'), await readRecords('routineChecks')]).toEqual([[], []]);
});

describe('a scan', () => {
  const scannedProduct = {...product, gtin: `0${EAN}`, archivedAt: '2025-03-15'};

  test("of an earlier product's code fills the name offline", async () => {
    const app = await openProducts({homeProducts: [scannedProduct]});
    await app.pressButton(/Adicionar$/);

    await scanCode(app);

    expect(await screen.findByDisplayValue('Sérum Exemplo')).toBeOnTheScreen();
  });

  test("of a registry product's code fills the name", async () => {
    const app = await openProducts({homeProducts: [product]});
    jest.spyOn(registryApi, 'fetchProductByGtin').mockResolvedValueOnce(buildRegistryProduct({name: 'Creme Exemplo'}));
    await app.pressButton(/Adicionar$/);

    await scanCode(app);

    expect(await screen.findByDisplayValue('Creme Exemplo')).toBeOnTheScreen();
  });

  test('keeps a name that was already typed', async () => {
    const app = await openProducts({homeProducts: [scannedProduct]});
    await app.pressButton(/Adicionar$/);
    await app.actor.paste(screen.getByLabelText('Nome do produto'), 'Meu sérum');

    await scanCode(app);
    await screen.findByDisplayValue('Acme');

    expect(screen.getByLabelText('Nome do produto')).toHaveDisplayValue('Meu sérum');
  });

  test('whose lookup fails still stores the code on the edited product', async () => {
    const app = await openProducts({homeProducts: [product]});
    await app.pressButton(/Sérum Exemplo/);
    await app.pressButton(/Editar/);

    await scanCode(app);
    await screen.findByText(/Não foi possível consultar agora/);
    await app.pressButton('Salvar produto');
    await screen.findByText('Produto salvo');

    expect(await app.readRecords('homeProducts')).toMatchObject([{id: product.id, gtin: `0${EAN}`}]);
  });

  test('with a wrong check digit says so', async () => {
    const app = await openProducts({homeProducts: [product]});
    await app.pressButton(/Adicionar$/);

    await scanCode(app, '7890000000018');

    expect(screen.getByText(/O código não confere/)).toBeOnTheScreen();
  });
});
