import {buildApplication} from '../../../dev/testing/factories';
import {createSearchIndex, searchApplications} from '../searchApplications';

const searchIndex = createSearchIndex([
  buildApplication({
    id: 'toxin',
    productName: 'Botox®',
    brand: 'AbbVie',
    batch: 'C7731-C3',
    professional: 'Dra. Conceição',
  }),
  buildApplication({id: 'filler', productName: 'Juvéderm', brand: '', batch: null, patientNote: 'inchaço leve'}),
]);

test.each([
  ['c7731c3', ['toxin']],
  ['C 7731 - c3', ['toxin']],
  ['Lote: C7731C3', ['toxin']],
  ['C7731C3.', ['toxin']],
  ['lote nº C7731', ['toxin']],
  ['Botox® (lote C7731)', ['toxin']],
  ['lotes C6835C3, C7731C3 e C7936C3', ['toxin']],
  ['\u200bC7731C3', ['toxin']],
  ['botox c7731', ['toxin']],
  ['abbvie conceicao', ['toxin']],
  ['JUVEDERM', ['filler']],
  ['inchaco', ['filler']],
  ['C7732', []],
  ['lote', []],
  ['-', []],
])('%j finds %j', (query, ids) => {
  expect(searchApplications(searchIndex, query).map(({id}) => id)).toEqual(ids);
});
