import {buildApplication} from '../../dev/testing/factories';
import {buildDailyChecks, buildHomeProduct} from '../../dev/testing/routineFactories';
import {addDays} from '../../js/domain/calendarDates';

const OWN_APPLICATIONS = [
  {
    date: '2019-01-01',
    datePrecision: 'year',
    type: 'filler',
    isProductUnknown: true,
    productName: '',
    brand: '',
    batch: null,
    expiryDate: null,
    amount: null,
    unit: null,
    regionIds: ['unknown'],
  },
  {
    date: '2021-03-01',
    datePrecision: 'month',
    type: 'other',
    productName: 'Fios Exemplo',
    batch: 'F0417',
    amount: 6,
    unit: 'other',
    unitLabel: 'fios',
    regionIds: ['submental', 'chin'],
    regionAmounts: {submental: 4, chin: 2},
  },
];
const DUPLICATE = {date: '2024-12-12', productName: 'Preenchimento labial', notes: 'Inchaço por dois dias'};
const CLINIC_ITEMS = [
  {
    date: '2024-06-03',
    type: 'toxin',
    productName: 'Toxina Exemplo',
    batch: 'C7731',
    amount: 30,
    unit: 'U',
    regionIds: ['glabella', 'forehead'],
    regionAmounts: {glabella: 20, forehead: 10},
  },
  {date: '2024-12-12', productName: 'Preenchedor Exemplo', professional: 'Dra. Ana Exemplo'},
  {date: '2024-12-12', type: 'skinbooster', productName: 'Recusado Exemplo', regionIds: ['neck']},
];

/** Submits CLINIC_ITEMS. The first is then corrected, the second replaces `duplicateId`, and the third is rejected. */
async function addClinicItems(server, account, duplicateId) {
  const clinic = await server.createClinic('Clínica Exemplo');
  const callAsPatient = (method, path, body) => server.sendRequest(method, path, {account, body});
  const callAsClinic = (method, path, body) => server.sendRequest(method, path, {account: clinic, body});
  const items = CLINIC_ITEMS.map((fields) => buildApplication(fields));
  const [toxin, filler, skinbooster] = items;

  const {code} = await callAsPatient('POST', '/codes', {});
  const {visitId} = await callAsClinic('POST', '/clinic/codes/redeem', {code});
  await callAsClinic('POST', '/clinic/items', {visitId, items});
  await callAsPatient('PATCH', `/applications/${toxin.id}`, {status: 'confirmed', expectedVersion: 1});
  await callAsClinic('PUT', `/clinic/items/${toxin.id}`, {...toxin, batch: 'C7731-B', expectedVersion: 1});
  await callAsPatient('PATCH', `/applications/${toxin.id}`, {correctionStatus: 'accepted', expectedVersion: 2});
  await callAsPatient('POST', `/applications/${filler.id}/replacement`, {duplicateId, expectedVersion: 1});
  await callAsPatient('PATCH', `/applications/${skinbooster.id}`, {status: 'rejected', expectedVersion: 1});
}

/** Creates a patient with four confirmed applications of every special kind, a rejected item and a 3-day streak. */
export async function createPatientWithHistory(server) {
  const account = await server.createAccount();
  const today = new Date().toLocaleDateString('en-CA', {timeZone: 'America/Sao_Paulo'});
  const product = buildHomeProduct({name: 'Sérum Exemplo', startDate: addDays(today, -9)});
  const duplicate = buildApplication(DUPLICATE);
  await server.pushRecords(account, {
    applications: [...OWN_APPLICATIONS.map((fields) => buildApplication(fields)), duplicate],
    homeProducts: [product],
    routineChecks: buildDailyChecks(product, addDays(today, -3), 3),
  });
  await addClinicItems(server, account, duplicate.id);
  return account;
}

/** Sets the file that the user selects in the document picker. */
export function setPickedFile(page, text) {
  return page.evaluate((file) => window.services.documentPicker.setNextFile(file), {name: 'semblante.json', text});
}
