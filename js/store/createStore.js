import {createStore as createObservableState} from 'zustand/vanilla';
import {COLLECTION_NAMES} from './collections';
import {createTransaction, findEntry} from './createTransaction';
import {deleteRecord, discardChange, retryChange, saveRecord} from './localChanges';
import {applyPulledPage, applyPushResults, applyServerRecord, requeueOwnRecords} from './serverChanges';
import {readState, writeTransaction} from './shards';

/** Caches `calculate` by the identity of its first argument, which the store replaces on every change. */
function memoizeByIdentity(calculate) {
  const results = new WeakMap();
  return (key, ...otherArguments) => {
    if (!results.has(key)) {
      results.set(key, calculate(key, ...otherArguments));
    }
    return results.get(key);
  };
}

function indexEntries(entries) {
  const indexes = new Map();
  entries.forEach((entry, index) => entry && indexes.set(entry.record.id, index));
  return indexes;
}

/**
 * Loads one account's records, sync queue and cursor into memory. Reads are synchronous. Writes run one at a time, and
 * become visible only after they are stored.
 */
export async function createStore({accountStorage, getTime = Date.now}) {
  const state = createObservableState(() => null);
  state.setState(await readState(accountStorage));
  const indexes = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, indexEntries(getEntries(name))]));
  let lastCommit = Promise.resolve();

  function getEntries(collection) {
    return state.getState().entries[collection];
  }

  function commit(applyChanges) {
    const result = lastCommit.then(async () => {
      const transaction = createTransaction(state.getState(), indexes);
      applyChanges(transaction);
      if (transaction.changedShards.size > 0 || transaction.isMetadataChanged()) {
        await writeTransaction(accountStorage, transaction);
        state.setState(transaction.getState());
      }
    });
    // The caller handles a rejection of `result`. Later commits must still run.
    lastCommit = result.catch(() => {});
    return result;
  }

  function getRecord(collection, id) {
    const record = findEntry(getEntries(collection), indexes[collection], id)?.record;
    return record?.deletedAt ? undefined : record;
  }

  /** Saves `[{collection, record}]` in one write. Each `record` needs only `id` and the changed fields. */
  function saveRecords(changes) {
    return commit((transaction) =>
      changes.forEach(({collection, record}) => saveRecord(transaction, collection, record, getTime())),
    );
  }

  const extractRecords = memoizeByIdentity((entries) =>
    entries.filter((entry) => entry && !entry.record.deletedAt).map((entry) => entry.record),
  );
  const extractChanges = memoizeByIdentity((entries, collection) =>
    entries.filter((entry) => entry?.queued).map(({record, queued}) => ({collection, record, ...queued})),
  );
  const extractQueue = memoizeByIdentity((entries) =>
    COLLECTION_NAMES.flatMap((collection) => extractChanges(entries[collection], collection)),
  );

  return {
    subscribe: state.subscribe,
    getRecord,
    /** Returns whether the store has the record or its tombstone. */
    hasId: (collection, id) => Boolean(findEntry(getEntries(collection), indexes[collection], id)),
    /** Returns the same array until the collection changes. Do not mutate it. */
    listRecords: (collection) => extractRecords(getEntries(collection)),
    /** Returns `[{collection, record, serverRecord?, error?}]`, parents first. */
    listQueue: () => extractQueue(state.getState().entries),
    getCursor: () => state.getState().metadata.cursor,

    saveRecords,
    saveRecord: (collection, record) => saveRecords([{collection, record}]),
    deleteRecord: (collection, id) => commit((transaction) => deleteRecord(transaction, collection, id, getTime())),
    discardChange: (collection, id) => commit((transaction) => discardChange(transaction, collection, id)),
    retryChange: (collection, id) => commit((transaction) => retryChange(transaction, collection, id)),

    applyServerRecord: (collection, record) =>
      commit((transaction) => applyServerRecord(transaction, collection, record)),
    applyPulledPage: (page) => commit((transaction) => applyPulledPage(transaction, page)),
    applyPushResults: (changes, results) =>
      commit((transaction) => applyPushResults(transaction, changes, results, getTime())),
    requeueOwnRecords: () => commit(requeueOwnRecords),
  };
}
