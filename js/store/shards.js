// The stored format. A collection is one array of entries, cut into shards of `shardSize`. An entry never moves, and a
// removed one leaves null, so a change rewrites only the shard that holds it.
//
// An entry is `{record, queued?}`. `record` may be a tombstone. `queued` is `{serverRecord?, baseUpdatedAt?, error?}`
// while the server lacks the change: the last version known to be on the server, the `updatedAt` of the version that
// the user edited, and the reason of a refusal.
//
// The metadata is `{schemaVersion, cursor, isPartial?}`. `isPartial` is true between the pages of the first pull.
import {COLLECTION_NAMES, COLLECTIONS} from './collections';

const KEY_PREFIX = 'store/';
const METADATA_KEY = `${KEY_PREFIX}metadata`;

// The function at index N receives the stored values of version N + 1 by key, and returns those of version N + 2.
const MIGRATIONS = [];

function getShardKey(collection, shardIndex) {
  return `${KEY_PREFIX}${collection}/${shardIndex}`;
}

async function readMigratedValues(accountStorage, migrations) {
  const currentVersion = migrations.length + 1;
  const values = await accountStorage.readValues(KEY_PREFIX);
  const storedVersion = values[METADATA_KEY]?.schemaVersion ?? 0;
  if (storedVersion > currentVersion) {
    throw new Error(`The store has schema version ${storedVersion}, but this app reads up to ${currentVersion}.`);
  }
  if (storedVersion === currentVersion) {
    return values;
  }
  const pendingMigrations = storedVersion === 0 ? [] : migrations.slice(storedVersion - 1);
  const migratedValues = {
    ...pendingMigrations.reduce((result, migrate) => migrate(result), values),
    // The empty cursor makes the next pull fetch the fields and collections that the older app ignored.
    [METADATA_KEY]: {schemaVersion: currentVersion, cursor: ''},
  };
  await accountStorage.writeValues(migratedValues);
  return migratedValues;
}

/** Resolves with `{metadata, entries}`. Rejects when the stored data cannot be read whole. */
export async function readState(accountStorage, migrations = MIGRATIONS) {
  const values = await readMigratedValues(accountStorage, migrations);
  const entries = {};
  for (const collection of COLLECTION_NAMES) {
    const shardCount = Object.keys(values).filter((key) => key.startsWith(getShardKey(collection, ''))).length;
    const shards = Array.from({length: shardCount}, (_, index) => values[getShardKey(collection, index)]);
    if (!shards.every(Array.isArray)) {
      throw new Error(`A shard of the collection ${collection} is missing or malformed.`);
    }
    entries[collection] = [].concat(...shards);
  }
  return {metadata: values[METADATA_KEY], entries};
}

/** Writes the changed shards and metadata of `transaction` in one atomic operation. */
export function writeTransaction(accountStorage, transaction) {
  const {entries, metadata} = transaction.getState();
  const values = transaction.isMetadataChanged() ? {[METADATA_KEY]: metadata} : {};
  for (const [collection, shardIndexes] of transaction.changedShards) {
    const {shardSize} = COLLECTIONS[collection];
    for (const index of shardIndexes) {
      values[getShardKey(collection, index)] = entries[collection].slice(index * shardSize, (index + 1) * shardSize);
    }
  }
  return accountStorage.writeValues(values);
}
