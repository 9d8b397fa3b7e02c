// The changes that the user makes. Each function takes a transaction first.

/** Returns the timestamp of `time`, in epoch milliseconds, or the first one after `previousUpdatedAt` if that is later. */
export function createStamp(time, previousUpdatedAt) {
  return new Date(previousUpdatedAt ? Math.max(time, Date.parse(previousUpdatedAt) + 1) : time).toISOString();
}

function createQueueState(previousEntry) {
  if (previousEntry?.queued) {
    return {...previousEntry.queued, error: undefined};
  }
  return {serverRecord: previousEntry?.record, baseUpdatedAt: previousEntry?.record.updatedAt};
}

/** Merges `fields` into the record `fields.id`, or creates it, and queues the result. */
export function saveRecord(transaction, collection, fields, time) {
  const previousEntry = transaction.getEntry(collection, fields.id);
  if (previousEntry?.record.deletedAt) {
    throw Object.assign(new Error(`The record ${fields.id} of ${collection} is deleted.`), {code: 'not_found'});
  }
  const record = {...previousEntry?.record, ...fields, updatedAt: createStamp(time, previousEntry?.record.updatedAt)};
  transaction.setEntry(collection, {record, queued: createQueueState(previousEntry)});
}

export function deleteRecord(transaction, collection, id, time) {
  const previousEntry = transaction.getEntry(collection, id);
  const updatedAt = createStamp(time, previousEntry?.record.updatedAt);
  transaction.setEntry(collection, {
    record: {id, updatedAt, deletedAt: updatedAt},
    queued: createQueueState(previousEntry),
  });
}

/** Replaces a queued change with the server's version, or removes the record when the server has none. */
export function discardChange(transaction, collection, id) {
  const {record, queued} = transaction.getEntry(collection, id) ?? {};
  if (queued?.serverRecord) {
    transaction.setEntry(collection, {record: queued.serverRecord});
    if (record.deletedAt) {
      // The deletion removed the record's children from this device. A pull from the start brings them back.
      transaction.setCursor('');
    }
  } else if (queued) {
    transaction.removeEntry(collection, id);
  }
}

/** Makes a failed change eligible for the next push. */
export function retryChange(transaction, collection, id) {
  const entry = transaction.getEntry(collection, id);
  if (entry?.queued) {
    transaction.setEntry(collection, {record: entry.record, queued: createQueueState(entry)});
  }
}
