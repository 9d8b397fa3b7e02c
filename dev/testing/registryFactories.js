import {randomUUID} from 'node:crypto';
import {splitSearchWords} from '../../js/domain/searchCatalog';

export function buildRegistryProduct({name = 'Example Filler', keywords = '', ...overrides} = {}) {
  return {
    id: randomUUID(),
    source: 'devices',
    registrationNumber: '80000000000',
    name,
    brand: 'Acme',
    brandRank: 1000,
    holder: 'ACME LTDA',
    category: '',
    applicationType: 'filler',
    gtins: [],
    validUntil: null,
    status: 'active',
    searchName: ` ${splitSearchWords(name).join(' ')}`,
    searchText: ` ${splitSearchWords(`${name} ${keywords}`).join(' ')}`,
    fetchedAt: '2027-01-05T12:00:00Z',
    ...overrides,
  };
}
