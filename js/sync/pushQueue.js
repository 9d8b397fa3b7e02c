import {pushChanges} from '../api/sync';

const MAX_CHANGE_COUNT = 1000;
// A character takes up to 3 bytes in UTF-8, and the server accepts 5 MB.
const MAX_CHARACTER_COUNT = 1500000;
const REFUSAL_STATUSES = [403, 413, 422];

export function listWaitingChanges(store) {
  return store.listQueue().filter((change) => !change.error);
}

/** Returns the first changes of `queue` that fit in one request, as records by collection name. */
function selectPage(queue) {
  const changes = {};
  let characterCount = 0;
  for (const {collection, record} of queue.slice(0, MAX_CHANGE_COUNT)) {
    (changes[collection] ??= []).push(record);
    characterCount += JSON.stringify(record).length;
    if (characterCount > MAX_CHARACTER_COUNT) {
      break;
    }
  }
  return changes;
}

/** Resolves with a result for each change. When the server refuses the whole request, every change fails. */
async function sendPage(client, changes) {
  try {
    return (await pushChanges(client, changes)).results;
  } catch (error) {
    // A refusal without one of the API's codes comes from a proxy, and says nothing about the changes.
    if (!REFUSAL_STATUSES.includes(error.status) || ['account_deleted', 'unknown'].includes(error.code)) {
      throw error;
    }
    const failure = {status: 'failed', error: {code: error.code, message: error.message}};
    return Object.entries(changes).flatMap(([collection, records]) =>
      records.map(({id}) => ({collection, id, ...failure})),
    );
  }
}

/** Pushes until no change is waiting. */
export async function pushQueue(client, store) {
  let previousClockErrorIds = new Set();
  for (let queue = listWaitingChanges(store); queue.length > 0; queue = listWaitingChanges(store)) {
    const changes = selectPage(queue);
    const results = await sendPage(client, changes);
    await store.applyPushResults(changes, results);

    const clockErrorIds = results.filter((result) => result.error?.code === 'clock_ahead').map((result) => result.id);
    if (clockErrorIds.some((id) => previousClockErrorIds.has(id))) {
      throw new Error('The server refused a restamped change with clock_ahead.');
    }
    previousClockErrorIds = new Set(clockErrorIds);
  }
}
