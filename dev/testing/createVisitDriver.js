import {randomUUID} from 'node:crypto';
import {pickItemContent} from '../../js/domain/clinicItems';
import {buildApplication} from './factories';

export function buildItemContent(overrides = {}) {
  return pickItemContent(buildApplication(overrides));
}

/** Arranges what passes between `patient` and `clinic`, through the HTTP API of the server driver `server`. */
function createVisitDriver(server, {patient, clinic}) {
  const requestAsPatient = (method, path, body) => server.sendRequest(method, path, {account: patient, body});
  const requestAsClinic = (method, path, body) => server.sendRequest(method, path, {account: clinic, body});
  const createCode = async () => (await requestAsPatient('POST', '/codes')).code;
  const readVisit = (visitId) => requestAsClinic('GET', `/clinic/visits/${visitId}`);

  /** Resolves with the visit. Each of `items` overrides the fields of `buildItemContent`. */
  async function startVisit({items = [], reference} = {}) {
    const {visitId} = await requestAsClinic('POST', '/clinic/codes/redeem', {code: await createCode(), reference});
    for (const overrides of items) {
      const item = {id: randomUUID(), ...buildItemContent(overrides)};
      await requestAsClinic('POST', '/clinic/items', {visitId, items: [item]});
    }
    return readVisit(visitId);
  }

  return {
    patient,
    clinic,
    createCode,
    readVisit,
    startVisit,
    listVisits: async () => (await requestAsClinic('GET', '/clinic/visits?limit=100')).visits,
    correctItem: (item, changes) =>
      requestAsClinic('PUT', `/clinic/items/${item.id}`, {
        ...pickItemContent(item),
        ...changes,
        expectedVersion: item.version,
      }),
    reviewItem: (item, answer) =>
      requestAsPatient('PATCH', `/applications/${item.id}`, {...answer, expectedVersion: item.version}),
    sendGuideline: (visitId, body) => requestAsClinic('POST', '/clinic/guidelines', {id: randomUUID(), visitId, body}),
    setLinkRevoked: (revoked) => requestAsPatient('PATCH', `/me/clinics/${clinic.user.clinic.id}`, {revoked}),
  };
}

/** Returns a visit driver for new accounts, except those given in `accounts`. */
export async function createVisitParties(server, accounts = {}) {
  const patient = accounts.patient ?? (await server.createAccount());
  return createVisitDriver(server, {patient, clinic: accounts.clinic ?? (await server.createClinic())});
}
