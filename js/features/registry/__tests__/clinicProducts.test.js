import {act, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../../dev/fakes/createFakeServices';
import {buildItemContent} from '../../../../dev/testing/createVisitDriver';
import {buildUser} from '../../../../dev/testing/factories';
import {buildRegistryProduct} from '../../../../dev/testing/registryFactories';
import {renderApp} from '../../../../dev/testing/renderApp';
import * as clinicApi from '../../../api/clinic';
import * as registryApi from '../../../api/registry';
import {createAccountStorage} from '../../../store/createAccountStorage';
import {createDraftStore} from '../../../store/createDraftStore';

jest.mock('../../../api/clinic');
jest.mock('../../../api/registry');

const USER = buildUser({role: 'clinic', clinic: {id: 'clinic', name: 'Clínica Exemplo', registryNumber: '1'}});
const GTIN = '07890000000017';

/** Opens the item form of a clinic. `recentProducts` and `unsentProducts` override the fields of an item. */
async function openItemForm({recentProducts = [], unsentProducts = [], registryProducts = []}) {
  const services = createFakeServices();
  const createdAt = new Date().toISOString();
  const state = {createdAt, openUntil: createdAt, isOpen: true, isLinkActive: true};
  const visit = {id: 'visit', patientName: 'Marina E.', reference: null, ...state, items: [], guidelines: []};
  const products = recentProducts.map((fields) => ({...buildItemContent(fields), batches: []}));
  clinicApi.fetchVisit.mockResolvedValue(visit);
  clinicApi.fetchVisitPage.mockResolvedValue({visits: [visit], nextCursor: null});
  clinicApi.fetchSuggestions.mockResolvedValue({products, packages: [], professionals: [], guidelines: []});
  registryApi.fetchCatalog.mockResolvedValue(null);
  registryApi.searchRegistry.mockResolvedValue(registryProducts);
  const draftStore = await createDraftStore({accountStorage: createAccountStorage(services.storage, USER.id)});
  await draftStore.updateItems(visit, () =>
    unsentProducts.map((fields, index) => ({id: `item-${index}`, content: buildItemContent(fields)})),
  );

  const {actor} = await renderApp({services, account: {user: USER}});
  const pressButton = async (name) => actor.press(await screen.findByRole('button', {name}));
  await pressButton(/Marina E\./);
  await pressButton('Registrar produto');
  return {services, pressButton};
}

test("the search screen fills the form with one of the clinic's recent products", async () => {
  const {pressButton} = await openItemForm({recentProducts: [{productName: 'Gel da Casa', brand: 'Marca Exemplo'}]});
  await pressButton('Buscar no registro da ANVISA');

  await pressButton(/Marca Exemplo/);

  expect(await screen.findByLabelText('Nome do produto')).toHaveDisplayValue('Gel da Casa');
});

test('a recent product outside the catalog is labeled when the server has it as not current', async () => {
  const product = buildRegistryProduct({applicationType: null, status: 'cancelled'});
  const recentProducts = [{productName: 'Fio Exemplo', registrationNumber: product.registrationNumber}];
  const {pressButton} = await openItemForm({recentProducts, registryProducts: [product]});

  await pressButton('Buscar no registro da ANVISA');

  expect(await screen.findByRole('button', {name: 'Registro não vigente'})).toHaveTextContent(/Fio Exemplo/);
});

test.each(['recentProducts', 'unsentProducts'])("a scan finds a GTIN in the clinic's %s", async (listName) => {
  const {services, pressButton} = await openItemForm({[listName]: [{productName: 'Gel da Casa', gtin: GTIN}]});
  await pressButton('Ler código de barras');
  await screen.findByLabelText('Área de leitura da câmera');

  act(() => services.scanner.emitCode({format: 'ean-13', value: GTIN.slice(1)}));

  expect(await screen.findByLabelText('Nome do produto')).toHaveDisplayValue('Gel da Casa');
});
