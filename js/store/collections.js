/**
 * The synced collections. A parent precedes its children, because changes are pushed in this order.
 *
 * `shardSize` is the record count of one stored value. It keeps a shard of the largest records under 2 MB, and is part
 * of the stored format: changing it needs a migration.
 * `parent` names the collection whose deletions cascade, and the `key` that holds the parent's id.
 * `isOwn` tells whether the patient created a record, which the app then sends again after a server restore.
 */
export const COLLECTIONS = {
  applications: {shardSize: 25, isOwn: (record) => record.source !== 'clinic'},
  photos: {shardSize: 500, parent: {collection: 'applications', key: 'applicationId'}, isOwn: () => true},
  clinicLinks: {shardSize: 250, isOwn: () => false},
  visits: {shardSize: 250, isOwn: () => false},
  guidelines: {shardSize: 25, isOwn: () => false},
  homeProducts: {shardSize: 10, isOwn: () => true},
  routineChecks: {
    shardSize: 250,
    parent: {collection: 'homeProducts', key: 'homeProductId'},
    // A check is deleted only with its product, whose tombstone is sent again.
    isOwn: (record) => !record.deletedAt,
  },
  reminderSettings: {shardSize: 25, isOwn: () => true},
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS);

export function listChildCollections(parentName) {
  return COLLECTION_NAMES.filter((name) => COLLECTIONS[name].parent?.collection === parentName);
}
