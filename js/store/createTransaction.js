import {COLLECTIONS, listChildCollections} from './collections';

/** Returns the entry of `id`. `indexes` can be stale after a removal or a failed write, so the id is compared. */
export function findEntry(entries, indexes, id) {
  const entry = entries[indexes.get(id)];
  return entry?.record.id === id ? entry : undefined;
}

/** Collects changes to a copy of `state`. `indexesByCollection` maps each record id to its array index. */
export function createTransaction(state, indexesByCollection) {
  const entries = {...state.entries};
  const changedShards = new Map();
  let {metadata} = state;

  function writeAtIndex(collection, index, entry) {
    if (!changedShards.has(collection)) {
      changedShards.set(collection, new Set());
      entries[collection] = entries[collection].slice();
    }
    entries[collection][index] = entry;
    changedShards.get(collection).add(Math.floor(index / COLLECTIONS[collection].shardSize));
  }

  function getEntry(collection, id) {
    return findEntry(entries[collection], indexesByCollection[collection], id);
  }

  function listChildren(collection, id) {
    return listChildCollections(collection).flatMap((childCollection) => {
      const {key} = COLLECTIONS[childCollection].parent;
      return entries[childCollection]
        .filter((entry) => entry?.record[key] === id)
        .map((entry) => ({collection: childCollection, entry}));
    });
  }

  function removeChildren(collection, id) {
    for (const child of listChildren(collection, id)) {
      removeEntry(child.collection, child.entry.record.id);
    }
  }

  function moveChildren(collection, id, successorId) {
    for (const {collection: childCollection, entry} of listChildren(collection, id)) {
      const {key} = COLLECTIONS[childCollection].parent;
      setEntry(childCollection, {...entry, record: {...entry.record, [key]: successorId}});
    }
  }

  function removeEntry(collection, id) {
    writeAtIndex(collection, indexesByCollection[collection].get(id), null);
    removeChildren(collection, id);
  }

  /** Adds or replaces an entry. A tombstone removes the record's children, or moves them to its successor. */
  function setEntry(collection, entry) {
    const {id, deletedAt, successorId} = entry.record;
    const indexes = indexesByCollection[collection];
    if (!getEntry(collection, id)) {
      indexes.set(id, entries[collection].length);
    }
    writeAtIndex(collection, indexes.get(id), entry);
    if (successorId && !getEntry(collection, successorId)?.record.deletedAt) {
      moveChildren(collection, id, successorId);
    } else if (deletedAt) {
      removeChildren(collection, id);
    }
  }

  return {
    changedShards,
    getEntry,
    setEntry,
    removeEntry,
    listEntries: (collection) => entries[collection].filter(Boolean),
    setCursor(cursor, hasMore = false) {
      if (cursor !== metadata.cursor) {
        const isFirstPull = metadata.cursor === '' || metadata.isPartial;
        metadata = {...metadata, cursor, isPartial: isFirstPull && hasMore ? true : undefined};
      }
    },
    isMetadataChanged: () => metadata !== state.metadata,
    getState: () => ({entries, metadata}),
  };
}
