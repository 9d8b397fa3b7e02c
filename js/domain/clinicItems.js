// The rules of an item as its clinic sees it. The `content` of an item is the set of fields that the clinic states.
import {REGION_IDS} from './regions';
import {normalizeBatch} from './text';

const CONTENT_FIELDS = [
  'date',
  'type',
  'productId',
  'productName',
  'brand',
  'registrationNumber',
  'gtin',
  'batch',
  'expiryDate',
  'amount',
  'unit',
  'unitLabel',
  'regionIds',
  'regionAmounts',
  'professional',
  'notes',
];

export function pickItemContent(item) {
  return Object.fromEntries(CONTENT_FIELDS.map((name) => [name, item[name] ?? null]));
}

/** Returns what the clinic currently states: the correction that waits for the patient, or else the item. */
export function getLatestContent(item) {
  return pickItemContent(item.correctionStatus === 'pending' ? item.correction : item);
}

function serializeContent(content) {
  const regionIds = [...content.regionIds].sort();
  return JSON.stringify({...content, regionIds}, [...CONTENT_FIELDS, ...REGION_IDS]);
}

/** The order of the regions does not matter. */
export function isSameContent(first, second) {
  return serializeContent(first) === serializeContent(second);
}

/**
 * Returns the visits that have exactly `batch` and can receive a guideline. A search also finds longer batches.
 * The batch of a correction counts, also of a declined one, because the clinic states that it applied that batch.
 */
export function selectRecallRecipients(visits, batch) {
  const hasBatch = (content) => normalizeBatch(content?.batch ?? '') === normalizeBatch(batch);
  return visits.filter(
    (visit) => visit.isLinkActive && visit.items.some((item) => hasBatch(item) || hasBatch(item.correction)),
  );
}
