import {runSyncSimulation} from '../../../dev/testing/runSyncSimulation';
import {startInMemoryServer} from '../../../dev/testing/startInMemoryServer';
import {COLLECTION_NAMES} from '../../store/collections';

const SEEDS = process.env.SIMULATION_SEEDS?.split(',').map(Number) ?? [1, 2, 3, 4, 5];

let server;

beforeAll(async () => {
  server = await startInMemoryServer();
});
afterAll(() => server.stopServer());

function readAllRecords({store}) {
  return COLLECTION_NAMES.map((name) =>
    Object.fromEntries(store.listRecords(name).map((record) => [record.id, record])),
  );
}

describe.each(SEEDS)('seed %d', (seed) => {
  let result;
  let deletedIds;

  beforeAll(async () => {
    result = await runSyncSimulation(server, seed);
    const deletions = result.answers.filter(({status, record}) => status === 'applied' && record.deletedAt);
    deletedIds = new Set(deletions.map(({record}) => record.id));
  });

  test('every queue empties', () => {
    expect(result.devices.flatMap(({store}) => store.listQueue())).toEqual([]);
  });

  test("every device converges on the server's records", () => {
    expect(result.devices.map(readAllRecords)).toEqual(Array(3).fill(readAllRecords(result.reference)));
  });

  test('an acknowledged write is stored, unless a later write or a deletion replaced it', () => {
    const writes = result.answers.filter(({status, record}) => status === 'applied' && !record.deletedAt);

    const lostWrites = writes.filter(({collection, record}) => {
      const stored = result.reference.store.getRecord(collection, record.id);
      if (!stored) {
        return !deletedIds.has(record.id) && !deletedIds.has(record.homeProductId);
      }
      const delayMs = Date.parse(stored.updatedAt) - Date.parse(record.updatedAt);
      return delayMs < 0 || (delayMs === 0 && stored.patientNote !== record.patientNote);
    });

    expect(writes.length).toBeGreaterThan(10);
    expect(lostWrites).toEqual([]);
  });

  test("each device's last edit reaches the server, unless the record was deleted", () => {
    const decidedNotes = result.answers.filter(({status}) => status !== 'failed').map(({record}) => record.patientNote);
    const lastEdits = [...result.lastNotes.values()].flatMap((notesById) => [...notesById]);

    expect(lastEdits.filter(([id, note]) => !deletedIds.has(id) && !decidedNotes.includes(note))).toEqual([]);
  });

  test("no device's edit changes the status of a clinic's item", () => {
    const {pending, confirmed} = result.clinicItemIds;
    const keptIds = confirmed.filter((id) => !deletedIds.has(id));

    const statuses = [...pending, ...keptIds].map((id) => result.reference.store.getRecord('applications', id).status);

    expect(statuses).toEqual([...pending.map(() => 'pending'), ...keptIds.map(() => 'confirmed')]);
  });
});
