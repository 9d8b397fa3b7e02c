import {v5 as createNameBasedUuid} from 'uuid';
import {createSelfEnteredFields} from './applications';
import {createCheckId} from './routineIds';
import {MAX_NAME_LENGTH} from './text';

const CHECK_IDS_PER_TASK = 200;

/** A clinic's item becomes the user's own, so that a file cannot forge a clinic's record. */
function convertToSelfEntered({clinicName, ...application}) {
  const names = [...new Set([clinicName, application.professional])].filter(Boolean).join(' · ');
  const professional = names.length > MAX_NAME_LENGTH ? clinicName : names || null;
  return {...createSelfEnteredFields(), ...application, professional};
}

function getCheckKey({homeProductId, day, slot}) {
  return `${homeProductId}:${day}:${slot}`;
}

/**
 * Returns what `dataExport`, a result of `parseDataExport`, adds to the account whose records are in `store`.
 * `records` holds the additions by collection name. Its checks have no id yet: see `createImportChanges`.
 */
export function planImport(dataExport, {userId, store}) {
  /** A record keeps the id under which the account has it. A deleted record's id counts, because deletion is final. */
  function remapIds(collection) {
    // The exporting account may itself have imported this account's records.
    const ownIdsBySourceId = new Map(
      store.listRecords(collection).map(({id}) => [createNameBasedUuid(id, dataExport.sourceUserId), id]),
    );
    const resolveId = (id) =>
      store.hasId(collection, id) ? id : (ownIdsBySourceId.get(id) ?? createNameBasedUuid(id, userId));
    return dataExport[collection].map((record) => ({...record, id: resolveId(record.id)}));
  }

  const applications = remapIds('applications').filter(({id}) => !store.hasId('applications', id));
  const allProducts = remapIds('homeProducts');
  const homeProducts = allProducts.filter(({id}) => !store.hasId('homeProducts', id));

  const productIdsBySourceId = new Map(dataExport.homeProducts.map(({id}, index) => [id, allProducts[index].id]));
  const availableProductIds = new Set([...store.listRecords('homeProducts'), ...homeProducts].map(({id}) => id));
  const checkKeys = new Set(store.listRecords('routineChecks').map(getCheckKey));
  const routineChecks = [];
  for (const sourceCheck of dataExport.routineChecks) {
    const check = {...sourceCheck, homeProductId: productIdsBySourceId.get(sourceCheck.homeProductId)};
    const key = getCheckKey(check);
    if (availableProductIds.has(check.homeProductId) && !checkKeys.has(key)) {
      checkKeys.add(key);
      routineChecks.push(check);
    }
  }

  const records = {applications: applications.map(convertToSelfEntered), homeProducts, routineChecks};
  const countRecords = (source) => Object.keys(records).reduce((sum, name) => sum + source[name].length, 0);
  const addedCount = countRecords(records);
  return {
    records,
    addedCount,
    clinicItemCount: applications.filter(({clinicName}) => clinicName).length,
    skippedCounts: {
      existing: countRecords(dataExport) - addedCount,
      unconfirmed: dataExport.unconfirmedCount,
      photos: dataExport.photoCount,
    },
  };
}

/** Returns the argument of `store.saveRecords`. Deriving check ids is slow, so it yields to the event loop meanwhile. */
export async function createImportChanges({records: {applications, homeProducts, routineChecks}}) {
  const changes = [
    ...applications.map((record) => ({collection: 'applications', record})),
    ...homeProducts.map((record) => ({collection: 'homeProducts', record})),
  ];
  for (const check of routineChecks) {
    const id = createCheckId(check.homeProductId, check.day, check.slot);
    changes.push({collection: 'routineChecks', record: {...check, id}});
    if (changes.length % CHECK_IDS_PER_TASK === 0) {
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
  }
  return changes;
}
