// A draft holds what a clinic has entered for one visit and not yet sent. Each of its items has the `id` that it will
// have on the server, and either `content` (finished) or `values` (the text of a half-filled form).
// `isEdited` marks an item that was reopened after it had been finished, and so possibly after it had been sent.
import {getLatestContent, isSameContent} from './clinicItems';

/** Replaces the item that has the id of `item`, or appends `item`. */
export function putDraftItem(items, item) {
  return items.some(({id}) => id === item.id)
    ? items.map((existingItem) => (existingItem.id === item.id ? item : existingItem))
    : [...items, item];
}

export function selectFinishedItems(items) {
  return items.filter((item) => item.content);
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
