// A draft holds what a clinic has entered for one visit and not yet sent. Each of its items has the `id` that it will
// have on the server, and either `content` (finished) or `values` (the text of a half-filled form).
// `isEdited` marks an item that was reopened after it had been finished, and so possibly after it had been sent.
// `guidelineBodies` are the texts checked to go with an item, so they are stored, moved and removed with it.
import {getLatestContent, isSameContent} from './clinicItems';
import {getVisitState} from './visitState';

// The server's limit for a visit, and for a submission.
const MAX_ITEM_COUNT = 50;

/** Replaces the item that has the id of `item`, or appends `item`. */
export function putDraftItem(items, item) {
  return items.some(({id}) => id === item.id)
    ? items.map((existingItem) => (existingItem.id === item.id ? item : existingItem))
    : [...items, item];
}

export function selectFinishedItems(items) {
  return items.filter((item) => item.content);
}

/** Returns the finished `items` that fit in one request. */
export function selectSubmissionItems(items) {
  return selectFinishedItems(items).slice(0, MAX_ITEM_COUNT);
}

/** Returns the draft `items` of which the server, which holds `storedItems`, has no version. */
export function selectNewItems(items, storedItems) {
  return items.filter((item) => !storedItems.some(({id}) => id === item.id));
}

/** Returns whether the server, which holds `storedItems`, already has everything that was entered in `item`. */
export function isItemDelivered(item, storedItems) {
  const storedItem = storedItems.find(({id}) => id === item.id);
  if (!storedItem || !item.content) {
    return false;
  }
  return !item.isEdited || isSameContent(getLatestContent(storedItem), item.content);
}

/** Returns why `visit` cannot take the draft `items`: `closed`, `full`, `revoked` or `anonymized`. Otherwise null. */
export function getBlockReason(visit, items) {
  const state = getVisitState(visit);
  const storedItems = visit.items ?? [];
  if (state === 'open') {
    const newCount = selectNewItems(selectSubmissionItems(items), storedItems).length;
    return newCount > 0 && storedItems.length + newCount > MAX_ITEM_COUNT ? 'full' : null;
  }
  // A closed visit still accepts an edit of an item that it has.
  return state === 'closed' && selectNewItems(items, storedItems).length === 0 ? null : state;
}

export function listCheckedBodies(items) {
  return [...new Set(items.flatMap((item) => item.guidelineBodies ?? []))];
}

/** Returns `items` with the guideline `body` checked, or unchecked if it was checked. */
export function toggleGuideline(items, body) {
  const bodies = listCheckedBodies(items);
  const guidelineBodies = bodies.includes(body) ? bodies.filter((other) => other !== body) : [...bodies, body];
  return items.map((item) => ({...item, guidelineBodies}));
}

export function omitSentBodies(bodies, sentGuidelines) {
  return bodies.filter((body) => !sentGuidelines.some((guideline) => guideline.body === body));
}
