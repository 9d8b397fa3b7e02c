import {randomUUID} from 'node:crypto';
import {createDevice} from '../../../../dev/testing/createDevice';
import {buildItemContent, createVisitParties} from '../../../../dev/testing/createVisitDriver';
import {startInMemoryServer} from '../../../../dev/testing/startInMemoryServer';
import {putDraftItem} from '../../../domain/visitDraft';
import {createAccountStorage} from '../../../store/createAccountStorage';
import {createDraftStore} from '../../../store/createDraftStore';
import {moveDraft, sendDraft} from '../draftActions';
import {fetchRecallRecipients, sendGuidelines} from '../guidelineActions';

const DAY_SECONDS = 24 * 60 * 60;

let server;
beforeAll(async () => {
  server = await startInMemoryServer();
}, 120000);
afterEach(() => server.resetClock());
afterAll(() => server.stopServer());

/** Opens a clinic's device with one visit. `interceptNextRequest(interceptRequest)` wraps the device's next request. */
async function openClinicDevice() {
  const parties = await createVisitParties(server);
  const visit = await parties.startVisit();
  const interceptors = [];
  const {client, storage} = await createDevice({
    apiUrl: server.apiUrl,
    account: parties.clinic,
    interceptRequest: (_, sendRequest) => (interceptors.length > 0 ? interceptors.shift()(sendRequest) : sendRequest()),
  });
  const draftStore = await createDraftStore({accountStorage: createAccountStorage(storage, parties.clinic.user.id)});
  const id = randomUUID();
  return {
    ...parties,
    visit,
    client,
    draftStore,
    interceptNextRequest: (interceptRequest) => interceptors.push(interceptRequest),
    saveItem: (batch, fields) =>
      draftStore.updateItems(visit, (items) =>
        putDraftItem(items, {id, content: buildItemContent({batch}), ...fields}),
      ),
    sendDraft: (guidelineBodies) => sendDraft(client, {draftStore, visitId: visit.id, guidelineBodies}),
    readBatches: async () => (await parties.readVisit(visit.id)).items.map((item) => item.batch),
  };
}

async function loseResponse(sendRequest) {
  await sendRequest();
  throw new Error('The connection was reset.');
}

async function sendWithLostResponse(device) {
  device.interceptNextRequest(loseResponse);
  await expect(device.sendDraft()).rejects.toMatchObject({code: 'network'});
}

describe('sendDraft', () => {
  test('keeps only the half-filled item in the draft', async () => {
    const device = await openClinicDevice();
    const halfFilledItem = {id: randomUUID(), content: undefined, values: {productName: 'Toxi'}};
    await device.saveItem('A1');
    await device.saveItem(null, halfFilledItem);

    await device.sendDraft();

    expect(device.draftStore.listItems(device.visit.id)).toEqual([halfFilledItem]);
  });

  test('makes no duplicate after a lost response', async () => {
    const device = await openClinicDevice();
    await device.saveItem('A1');
    await sendWithLostResponse(device);

    await device.sendDraft();

    expect(await device.readBatches()).toEqual(['A1']);
  });

  test('sends a guideline once after its response was lost', async () => {
    const device = await openClinicDevice();
    await device.saveItem('A1');
    device.interceptNextRequest(loseResponse);
    await expect(device.sendDraft(['Ligue.'])).rejects.toMatchObject({code: 'network'});

    await device.sendDraft(['Ligue.']);

    expect(await device.readVisit(device.visit.id)).toMatchObject({
      items: [{batch: 'A1'}],
      guidelines: [{body: 'Ligue.'}],
    });
  });

  test('sends everything once when it is called twice at the same time', async () => {
    const device = await openClinicDevice();
    await device.saveItem('A1');

    await Promise.all([device.sendDraft(['Ligue.']), device.sendDraft(['Ligue.'])]);

    expect(await device.readVisit(device.visit.id)).toMatchObject({
      items: [{batch: 'A1'}],
      guidelines: [{body: 'Ligue.'}],
    });
  });

  test('delivers the last edit after two lost responses', async () => {
    const device = await openClinicDevice();
    await device.saveItem('A1');
    await sendWithLostResponse(device);
    await device.saveItem('A2', {isEdited: true});
    await sendWithLostResponse(device);
    await device.saveItem('A3', {isEdited: true});

    await device.sendDraft();

    expect(await device.readBatches()).toEqual(['A3']);
  });

  test('proposes an edit as a correction when the patient has confirmed the first version', async () => {
    const device = await openClinicDevice();
    await device.saveItem('A1');
    await sendWithLostResponse(device);
    await device.reviewItem((await device.readVisit(device.visit.id)).items[0], {status: 'confirmed'});
    await device.saveItem('A2', {isEdited: true});

    await device.sendDraft();

    expect((await device.readVisit(device.visit.id)).items).toMatchObject([{batch: 'A1', correction: {batch: 'A2'}}]);
  });

  test("does not revert another device's correction", async () => {
    const device = await openClinicDevice();
    await device.saveItem('A1');
    await sendWithLostResponse(device);
    await device.correctItem((await device.readVisit(device.visit.id)).items[0], {batch: 'B1'});

    await device.sendDraft();

    expect(await device.readBatches()).toEqual(['B1']);
  });

  test('keeps an edit that was made during the request', async () => {
    const device = await openClinicDevice();
    await device.saveItem('A1');
    device.interceptNextRequest((sendRequest) => device.saveItem('A2', {isEdited: true}).then(sendRequest));

    await device.sendDraft();

    expect(device.draftStore.listItems(device.visit.id)).toMatchObject([{content: {batch: 'A2'}}]);
  });

  test.each([
    ['visit_closed', () => server.advanceClock(DAY_SECONDS + 1)],
    ['link_revoked', (device) => device.setLinkRevoked(true)],
  ])('keeps the draft after %s', async (code, blockVisit) => {
    const device = await openClinicDevice();
    await device.saveItem('A1');
    await blockVisit(device);

    await expect(device.sendDraft()).rejects.toMatchObject({code});

    expect(device.draftStore.listItems(device.visit.id)).toHaveLength(1);
  });
});

test('a moved draft is sent to the new visit', async () => {
  const device = await openClinicDevice();
  await device.saveItem('A1');
  const newVisit = await device.startVisit();

  await moveDraft(device.draftStore, device.visit, newVisit);
  await sendDraft(device.client, {draftStore: device.draftStore, visitId: newVisit.id});

  expect((await device.readVisit(newVisit.id)).items).toMatchObject([{batch: 'A1'}]);
  expect(device.draftStore.state.getState()).toEqual({});
});

test('an edit of an item that has arrived is not moved to the new visit', async () => {
  const device = await openClinicDevice();
  await device.saveItem('A1');
  await sendWithLostResponse(device);
  await device.saveItem('A2', {isEdited: true});

  await moveDraft(device.draftStore, await device.readVisit(device.visit.id), await device.startVisit());

  expect(Object.keys(device.draftStore.state.getState())).toEqual([device.visit.id]);
});

test('a moved draft keeps only the checked guidelines that have not arrived', async () => {
  const device = await openClinicDevice();
  await device.saveItem('A1', {guidelineBodies: ['Ligue.', 'Evite o sol.']});
  await device.sendGuideline(device.visit.id, 'Ligue.');
  const newVisit = await device.startVisit();

  await moveDraft(device.draftStore, await device.readVisit(device.visit.id), newVisit);

  expect(device.draftStore.listItems(newVisit.id)).toMatchObject([{guidelineBodies: ['Evite o sol.']}]);
});

describe('sendGuidelines', () => {
  test('repeats nothing after a lost response', async () => {
    const device = await openClinicDevice();
    const form = {formId: randomUUID(), visitIds: [device.visit.id, (await device.startVisit()).id], body: 'Ligue.'};
    device.interceptNextRequest(loseResponse);
    await expect(sendGuidelines(device.client, form)).rejects.toMatchObject({code: 'network'});

    await sendGuidelines(device.client, form);

    expect((await device.listVisits()).map((visit) => visit.guidelines.length)).toEqual([1, 1]);
  });

  test('skips a revoked link, and counts only the other visits', async () => {
    const device = await openClinicDevice();
    const otherVisit = await (await createVisitParties(server, {clinic: device.clinic})).startVisit();
    await device.setLinkRevoked(true);

    const form = {formId: randomUUID(), visitIds: [device.visit.id, otherVisit.id], body: 'Ligue.'};

    expect(await sendGuidelines(device.client, form)).toBe(1);
  });
});

test('the recipients of a recall include the visits beyond the first page', async () => {
  const device = await openClinicDevice();
  for (let visitIndex = 0; visitIndex < 21; visitIndex += 1) {
    await device.startVisit({items: [{batch: 'L2291'}]});
  }

  expect(await fetchRecallRecipients(device.client, 'l-2291')).toHaveLength(21);
});
