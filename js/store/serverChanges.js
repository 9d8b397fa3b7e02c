// Applies what the server answers. Each function takes a transaction first.
import {COLLECTION_NAMES, COLLECTIONS, listChildCollections} from './collections';
import {createStamp, retryChange} from './localChanges';

/** An edit of a replaced record must still be pushed, because the server merges it into the successor. */
function isChangeObsolete(queuedRecord, serverRecord) {
  return Boolean(serverRecord.deletedAt && (queuedRecord.deletedAt || !serverRecord.successorId));
}

/** A queued change hides the server's version until it is pushed, unless a tombstone makes it obsolete. */
export function applyServerRecord(transaction, collection, record) {
  const entry = transaction.getEntry(collection, record.id);
  if (entry?.queued && !isChangeObsolete(entry.record, record)) {
    transaction.setEntry(collection, {record: entry.record, queued: {...entry.queued, serverRecord: record}});
  } else {
    transaction.setEntry(collection, {record});
  }
}

export function applyPulledPage(transaction, {changes, cursor, hasMore}) {
  // Children come first, so that a parent's tombstone also removes the children in the same page.
  for (const collection of [...COLLECTION_NAMES].reverse()) {
    for (const record of changes[collection] ?? []) {
      applyServerRecord(transaction, collection, record);
    }
  }
  transaction.setCursor(cursor, hasMore);
}

/** Moves a stamp back by the device's clock offset, so that the edit keeps its order among other devices' edits. */
function restampEntry({record, queued}, serverTimestamp, deviceTime) {
  const serverTime = Date.parse(serverTimestamp);
  const correctedTime = Math.min(Date.parse(record.updatedAt) - Math.max(deviceTime - serverTime, 0), serverTime);
  return {record: {...record, updatedAt: createStamp(correctedTime, queued.baseUpdatedAt)}, queued};
}

function resolveEntry(entry, pushedRecord, result, time) {
  const serverRecord = result.record ?? pushedRecord;
  const isEditedDuringPush = entry.record !== pushedRecord;
  if (result.status === 'failed') {
    if (isEditedDuringPush) {
      return entry;
    }
    return result.error.code === 'clock_ahead'
      ? restampEntry(entry, result.error.serverTime, time)
      : {record: entry.record, queued: {...entry.queued, error: result.error}};
  }
  if (isEditedDuringPush && !isChangeObsolete(entry.record, serverRecord)) {
    return {record: entry.record, queued: {serverRecord, baseUpdatedAt: pushedRecord.updatedAt}};
  }
  return {record: serverRecord};
}

/** Retries the changes that failed only because the server lacked a parent that it now has. */
function retryOrphans(transaction, parentCollection, appliedIds) {
  for (const collection of listChildCollections(parentCollection)) {
    const {key} = COLLECTIONS[collection].parent;
    for (const {record, queued} of transaction.listEntries(collection)) {
      if (queued?.error?.code === 'parent_not_found' && appliedIds.has(record[key])) {
        retryChange(transaction, collection, record.id);
      }
    }
  }
}

/** `pushedChanges` maps each collection name to the records that were sent. */
export function applyPushResults(transaction, pushedChanges, results, time) {
  for (const [collection, pushedRecords] of Object.entries(pushedChanges)) {
    const collectionResults = results.filter((result) => result.collection === collection);
    const resultsById = new Map(collectionResults.map((result) => [result.id, result]));
    for (const pushedRecord of pushedRecords) {
      const entry = transaction.getEntry(collection, pushedRecord.id);
      if (entry?.queued) {
        transaction.setEntry(collection, resolveEntry(entry, pushedRecord, resultsById.get(pushedRecord.id), time));
      }
    }
    const appliedIds = collectionResults.filter((result) => result.status === 'applied').map((result) => result.id);
    retryOrphans(transaction, collection, new Set(appliedIds));
  }
}

/** After a server restore: queues every record and tombstone that the patient made, and resets the cursor. */
export function requeueOwnRecords(transaction) {
  for (const collection of COLLECTION_NAMES) {
    for (const {record, queued} of transaction.listEntries(collection)) {
      if (!queued && COLLECTIONS[collection].isOwn(record)) {
        transaction.setEntry(collection, {record, queued: {serverRecord: record}});
      }
    }
  }
  transaction.setCursor('');
}
