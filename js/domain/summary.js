import {APPLICATION_TYPES, filterByType, selectPendingItems} from './applications';
import {normalizeBatch, normalizeSearchText} from './text';

// The types that can stay in the tissue come first, so that years of toxin do not push an old filler out of sight.
const PRODUCT_TYPE_ORDER = ['filler', 'biostimulator', 'other', 'skinbooster', 'toxin', 'technology'];

/** Returns `[{type, applications}]` for each type that occurs, the most frequent first. */
export function groupByType(history) {
  return APPLICATION_TYPES.map((type) => ({type, applications: filterByType(history, type)}))
    .filter(({applications}) => applications.length > 0)
    .sort((first, second) => second.applications.length - first.applications.length);
}

/** Case, accents and repeated spaces do not make another product. */
function createProductKey(spelling) {
  return normalizeSearchText(spelling).replace(/\s+/g, ' ');
}

/** Returns each batch once, in its most recent spelling. */
function listBatches(applications) {
  const batchesByKey = new Map();
  for (const {batch} of applications.filter((application) => application.batch)) {
    const key = normalizeBatch(batch);
    batchesByKey.set(key, batchesByKey.get(key) ?? batch);
  }
  return [...batchesByKey.values()];
}

/** Returns `[{key, applications, batches}]` for each product, the most recently applied first. */
export function groupByProduct(history) {
  const applicationsByKey = new Map();
  const keysBySpelling = new Map();
  for (const application of history) {
    const spelling = `${application.type}\0${application.productName ?? ''}\0${application.brand ?? ''}`;
    const key = keysBySpelling.get(spelling) ?? createProductKey(spelling);
    keysBySpelling.set(spelling, key);
    if (!applicationsByKey.has(key)) {
      applicationsByKey.set(key, []);
    }
    applicationsByKey.get(key).push(application);
  }
  return [...applicationsByKey].map(([key, applications]) => ({key, applications, batches: listBatches(applications)}));
}

/**
 * `history` is the result of `selectHistory`. Each group keeps its order, which is newest first. `products` is sorted by
 * PRODUCT_TYPE_ORDER, and then by latest application.
 */
export function summarizeHistory(history) {
  const getTypeIndex = ({applications}) => PRODUCT_TYPE_ORDER.indexOf(applications[0].type);
  const products = groupByProduct(history).sort((first, second) => getTypeIndex(first) - getTypeIndex(second));
  return {
    types: groupByType(history),
    products,
    batchCount: products.reduce((count, {batches}) => count + batches.length, 0),
  };
}

/**
 * Counts what awaits the patient's review. `itemCount` counts the clinic items that the history lacks, and
 * `correctionCount` those that it has in their uncorrected form.
 */
export function countPendingReviews(applications) {
  const pendingItems = selectPendingItems(applications);
  const correctionCount = pendingItems.filter(({status}) => status === 'confirmed').length;
  return {itemCount: pendingItems.length - correctionCount, correctionCount};
}

/** Everything that the patient wrote is private. A clinic's `notes` are part of its record. */
export function hasPrivateNotes({source, notes, patientNote}) {
  return Boolean(patientNote || (source !== 'clinic' && notes));
}

export function omitPrivateNotes(application) {
  return {...application, patientNote: null, notes: application.source === 'clinic' ? application.notes : null};
}
