import {COLLECTIONS} from './collections';

function createShardLists(collection, entries) {
  return {
    records: entries.filter((entry) => entry && !entry.record.deletedAt).map((entry) => entry.record),
    changes: entries.filter((entry) => entry?.queued).map(({record, queued}) => ({collection, record, ...queued})),
  };
}

/** Caches the records and queued changes of `collection` by shard, so that a write scans only the shards it changed. */
export function createCollectionLists(collection, getEntries) {
  const {shardSize} = COLLECTIONS[collection];
  const shards = [];
  let lists = {};

  function getShard(index) {
    shards[index] ??= createShardLists(collection, getEntries().slice(index * shardSize, (index + 1) * shardSize));
    return shards[index];
  }

  function getList(name) {
    const shardCount = Math.ceil(getEntries().length / shardSize);
    lists[name] ??= [].concat(...Array.from({length: shardCount}, (_, index) => getShard(index)[name]));
    return lists[name];
  }

  return {
    listRecords: () => getList('records'),
    listChanges: () => getList('changes'),
    invalidateShards(shardIndexes) {
      shardIndexes.forEach((index) => (shards[index] = undefined));
      lists = {};
    },
  };
}
