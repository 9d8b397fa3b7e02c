import {randomUUID} from 'node:crypto';
import {buildApplication} from './factories';

/** Creates a clinic account on `server`, and acts as that clinic through the HTTP API. */
export async function createClinicDriver(server, name) {
  const account = await server.createClinic(name);
  const request = (method, path, body) => server.request(method, path, {account, body});

  async function redeemCode(code) {
    return (await request('POST', '/clinic/codes/redeem', {code})).visitId;
  }

  /** Starts a visit with one pending item for each of `overrides`, and resolves with the items. */
  async function submitItems(patient, ...overrides) {
    const {code} = await server.request('POST', '/codes', {account: patient});
    const items = overrides.map((fields) => buildApplication(fields));
    return (await request('POST', '/clinic/items', {visitId: await redeemCode(code), items})).items;
  }

  return {
    account,
    redeemCode,
    submitItems,
    /** Resolves with an item that `patient` has answered with `status`. */
    async submitReviewedItem(patient, status, overrides = {}) {
      const [{id, version}] = await submitItems(patient, overrides);
      return server.request('PATCH', `/applications/${id}`, {
        account: patient,
        body: {status, expectedVersion: version},
      });
    },
    correctItem: (item, changes) =>
      request('PUT', `/clinic/items/${item.id}`, {...item, ...changes, expectedVersion: item.version}),
    sendGuideline: (visitId, body) => request('POST', '/clinic/guidelines', {id: randomUUID(), visitId, body}),
    fetchVisit: (visitId) => request('GET', `/clinic/visits/${visitId}`),
  };
}
