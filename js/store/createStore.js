import {createStore as createObservableState} from 'zustand/vanilla';
import {selectHistory} from '../domain/applications';
import {createSerialQueue} from '../domain/createSerialQueue';
import {COLLECTION_NAMES} from './collections';
import {createCollectionLists} from './createCollectionLists';
import {createTransaction, findEntry} from './createTransaction';
import {deleteRecord, discardChange, retryChange, saveRecord} from './localChanges';
import {applyPulledPage, applyPushResults, applyServerRecord, requeueOwnRecords} from './serverChanges';
import {readState, writeTransaction} from './shards';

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
  const storedState = await readState(accountStorage);
  const state = createObservableState(() => storedState);
  const indexes = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, indexEntries(getEntries(name))]));
  const lists = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, createCollectionLists(name, () => getEntries(name))]),
  );
  const enqueueWrite = createSerialQueue();
  let history;
  let queue;

  function getEntries(collection) {
    return state.getState().entries[collection];
  }

  function commitChanges(applyChanges) {
    return enqueueWrite(async () => {
      const transaction = createTransaction(state.getState(), indexes);
      applyChanges(transaction);
      if (transaction.changedShards.size > 0 || transaction.isMetadataChanged()) {
        await writeTransaction(accountStorage, transaction);
        transaction.changedShards.forEach((shardIndexes, name) => lists[name].invalidateShards(shardIndexes));
        state.setState(transaction.getState());
      }
    });
  }

  function getRecord(collection, id) {
    const record = findEntry(getEntries(collection), indexes[collection], id)?.record;
    return record?.deletedAt ? undefined : record;
  }

  /** Saves `[{collection, record}]` in one write. Each `record` needs only `id` and the changed fields. */
  function saveRecords(changes) {
    return commitChanges((transaction) =>
      changes.forEach(({collection, record}) => saveRecord(transaction, collection, record, getTime())),
    );
  }

  function listHistory() {
    const applications = lists.applications.listRecords();
    if (history?.applications !== applications) {
      history = {applications, records: selectHistory(applications)};
    }
    return history.records;
  }

  function listQueue() {
    const {entries} = state.getState();
    if (queue?.entries !== entries) {
      queue = {entries, changes: COLLECTION_NAMES.flatMap((name) => lists[name].listChanges())};
    }
    return queue.changes;
  }

  return {
    subscribe: state.subscribe,
    getRecord,
    /** Returns whether the store has the record or its tombstone. */
    hasId: (collection, id) => Boolean(findEntry(getEntries(collection), indexes[collection], id)),
    /** Returns the same array until the collection changes. Do not mutate it. */
    listRecords: (collection) => lists[collection].listRecords(),
    /** Returns the result of `selectHistory`: the same array until an application changes. Do not mutate it. */
    listHistory,
    /** Returns `[{collection, record, serverRecord?, error?}]`, parents first. */
    listQueue,
    getCursor: () => state.getState().metadata.cursor,
    /** Returns whether the last page of the first pull is stored. */
    hasPulled() {
      const {cursor, isPartial} = state.getState().metadata;
      return cursor !== '' && !isPartial;
    },

    saveRecords,
    saveRecord: (collection, record) => saveRecords([{collection, record}]),
    deleteRecord: (collection, id) =>
      commitChanges((transaction) => deleteRecord(transaction, collection, id, getTime())),
    discardChange: (collection, id) => commitChanges((transaction) => discardChange(transaction, collection, id)),
    retryChange: (collection, id) => commitChanges((transaction) => retryChange(transaction, collection, id)),

    applyServerRecord: (collection, record) =>
      commitChanges((transaction) => applyServerRecord(transaction, collection, record)),
    applyPulledPage: (page) => commitChanges((transaction) => applyPulledPage(transaction, page)),
    applyPushResults: (changes, results) =>
      commitChanges((transaction) => applyPushResults(transaction, changes, results, getTime())),
    requeueOwnRecords: () => commitChanges(requeueOwnRecords),
  };
}
