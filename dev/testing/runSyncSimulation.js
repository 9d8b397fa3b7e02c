import {randomUUID} from 'node:crypto';
import {constantFrom, nat, record as recordOf, sample} from 'fast-check';
import {createDevice} from './createDevice';
import {buildApplication} from './factories';
import {buildHomeProduct, buildRoutineCheck} from './routineFactories';

const DAY_MS = 24 * 60 * 60 * 1000;
const CLOCK_OFFSETS_MS = [0, -2 * DAY_MS, 400 * DAY_MS];
const STEP_COUNT = 150;
// A repeated name is more likely.
const ACTION_NAMES = [
  'createApplication',
  'editApplication',
  'editApplication',
  'editApplication',
  'deleteApplication',
  'addProduct',
  'saveCheck',
  'saveCheck',
  'deleteProduct',
  'runSync',
  'runSync',
  'runSync',
  'syncWhileEditing',
  'loseRequest',
  'loseResponse',
  'toggleOffline',
  'restartApp',
  'submitClinicItem',
  'confirmClinicItem',
];

/** A device whose connection fails on demand. It appends each change that the server has answered to `answers`. */
async function createFaultyDevice({server, account, clockOffsetMs, answers}) {
  const device = {isOffline: false, fault: null};

  async function interceptRequest(config, sendRequest) {
    const {fault} = device;
    device.fault = null;
    if (device.isOffline || fault === 'request') {
      throw new Error('The request was lost.');
    }
    const response = await sendRequest();
    if (config.url === '/sync' && config.method === 'post') {
      const {changes} = JSON.parse(config.data);
      for (const {collection, id, status} of JSON.parse(response.data).results) {
        answers.push({collection, status, record: changes[collection].find((record) => record.id === id)});
      }
    }
    if (fault === 'response') {
      throw new Error('The response was lost.');
    }
    return response;
  }

  const getTime = () => Date.now() + clockOffsetMs;
  device.restartApp = async () =>
    Object.assign(
      device,
      await createDevice({apiUrl: server.apiUrl, account, storage: device.storage, getTime, interceptRequest}),
    );
  return device.restartApp();
}

function selectRecord(device, collection, choice) {
  const records = device.store.listRecords(collection);
  return records[choice % records.length];
}

/** Each action takes the device and a random number. Each edit has a unique `patientNote`, kept in `lastNotes`. */
function createActions({server, account, clinic, visitId, lastNotes, clinicItemIds}) {
  async function saveApplicationWithNote(device, application) {
    const patientNote = randomUUID();
    await device.store.saveRecord('applications', {...application, patientNote});
    lastNotes.get(device).set(application.id, patientNote);
  }

  async function editApplication(device, choice) {
    const application = selectRecord(device, 'applications', choice);
    // A pull that runs beside this edit can delete the record first.
    const ignoreDeletion = (error) => (error.code === 'not_found' ? undefined : Promise.reject(error));
    await (application && saveApplicationWithNote(device, {id: application.id}).catch(ignoreDeletion));
  }

  function createSyncAction(fault) {
    return (device) => Object.assign(device, {fault}).runSync();
  }

  return {
    createApplication: (device) => saveApplicationWithNote(device, buildApplication()),
    editApplication,
    async deleteApplication(device, choice) {
      const application = selectRecord(device, 'applications', choice);
      await (application?.status === 'confirmed' && device.store.deleteRecord('applications', application.id));
    },
    addProduct: (device) => device.store.saveRecord('homeProducts', buildHomeProduct()),
    async saveCheck(device, choice) {
      const product = selectRecord(device, 'homeProducts', choice);
      const state = choice % 3 === 0 ? {doneAt: null} : {};
      await (product &&
        device.store.saveRecord('routineChecks', buildRoutineCheck(product, `2024-12-0${1 + (choice % 2)}`, state)));
    },
    async deleteProduct(device, choice) {
      const product = choice % 2 === 0 && selectRecord(device, 'homeProducts', choice);
      await (product && device.store.deleteRecord('homeProducts', product.id));
    },
    runSync: createSyncAction(null),
    syncWhileEditing: (device, choice) =>
      Promise.all([device.runSync(), editApplication(device, choice).then(() => editApplication(device, choice))]),
    loseRequest: createSyncAction('request'),
    loseResponse: createSyncAction('response'),
    toggleOffline: (device) => (device.isOffline = !device.isOffline),
    restartApp: (device) => device.restartApp(),
    async submitClinicItem() {
      const item = buildApplication();
      await server.sendRequest('POST', '/clinic/items', {account: clinic, body: {visitId, items: [item]}});
      clinicItemIds.pending.push(item.id);
    },
    async confirmClinicItem() {
      const id = clinicItemIds.pending.shift();
      if (id) {
        await server.sendRequest('PATCH', `/applications/${id}`, {
          account,
          body: {status: 'confirmed', expectedVersion: 1},
        });
        clinicItemIds.confirmed.push(id);
      }
    },
  };
}

/**
 * Runs the random steps of `seed` on three devices with skewed clocks and on a clinic, then reconnects and syncs all.
 * `reference` is a new device that has only pulled. `lastNotes` maps each device to its last edit of each application.
 */
export async function runSyncSimulation(server, seed) {
  const [account, clinic] = [await server.createAccount(), await server.createClinic()];
  const {code} = await server.sendRequest('POST', '/codes', {account});
  const {visitId} = await server.sendRequest('POST', '/clinic/codes/redeem', {account: clinic, body: {code}});
  const answers = [];
  const devices = await Promise.all(
    CLOCK_OFFSETS_MS.map((clockOffsetMs) => createFaultyDevice({server, account, clockOffsetMs, answers})),
  );
  const lastNotes = new Map(devices.map((device) => [device, new Map()]));
  const clinicItemIds = {pending: [], confirmed: []};
  const actions = createActions({server, account, clinic, visitId, lastNotes, clinicItemIds});

  const step = recordOf({name: constantFrom(...ACTION_NAMES), device: constantFrom(...devices), choice: nat(1000)});
  for (const {name, device, choice} of sample(step, {seed, numRuns: STEP_COUNT, unbiased: true})) {
    await actions[name](device, choice);
  }

  const reference = await createDevice({apiUrl: server.apiUrl, account});
  for (const device of [...devices, ...devices, reference]) {
    await Object.assign(device, {isOffline: false, fault: null}).runSync();
  }
  return {devices, reference, answers, lastNotes, clinicItemIds};
}
