import {startInMemoryServer} from '../../../dev/testing/startInMemoryServer';
import {getToday} from '../../domain/calendarDates';
import {createCatalogIndex, searchCatalog} from '../../domain/searchCatalog';

let server;
let account;
let catalogIndex;

async function requestProducts(path) {
  return (await server.sendRequest('GET', path, {account})).products;
}

beforeAll(async () => {
  server = await startInMemoryServer({isSeeded: true});
  account = await server.createAccount();
  catalogIndex = createCatalogIndex(await requestProducts('/registry/catalog'));
});
afterAll(() => server.stopServer());

test.each([
  'bo',
  'toxina',
  'Voluma JUVÉ',
  'belotero®',
  'rennova',
  'ácido hialurônico',
  'galderma',
  'Reg. MS 1.9860.0019.001-2',
  '7897316802939',
])('the catalog gives the aesthetic results of the server for %j, in their order', async (query) => {
  const serverProducts = await requestProducts(`/registry?includeExpired=true&q=${encodeURIComponent(query)}`);

  const catalogProducts = searchCatalog(catalogIndex, query, {today: getToday(), includeExpired: true});

  expect(catalogProducts).not.toEqual([]);
  expect(catalogProducts).toEqual(serverProducts.filter(({applicationType}) => applicationType));
});
