import {v5 as deriveUuid} from 'uuid';
import {correctItem, submitItems} from '../../api/clinic';
import {
  isItemDelivered,
  omitSentBodies,
  putDraftItem,
  selectNewItems,
  selectSubmissionItems,
} from '../../domain/visitDraft';
import {sendGuidelines} from './guidelineActions';

/**
 * Sends `guidelineBodies` and the finished items of the draft of `visitId`, and removes the items from it. A failure
 * leaves the draft as it was, and a repeated call makes no duplicates. `onStored` receives the server's visit.
 */
export async function sendDraft(client, {draftStore, visitId, guidelineBodies = [], onStored}) {
  const items = selectSubmissionItems(draftStore.listItems(visitId));
  // The guidelines go first, so that after any failure the draft remains and sending it again completes the request.
  for (const body of guidelineBodies) {
    await sendGuidelines(client, {formId: visitId, visitIds: [visitId], body});
  }
  const visit = await submitItems(client, {visitId, items: items.map(({id, content}) => ({id, ...content}))});

  // A submission never changes an item that has been corrected since it first arrived.
  for (const {id, version} of visit.items) {
    const item = items.find((draftItem) => draftItem.id === id);
    if (item && !isItemDelivered(item, visit.items)) {
      await correctItem(client, id, {...item.content, expectedVersion: version});
    }
  }
  onStored?.(visit);
  // An item that was edited during the request is another object, and stays.
  await draftStore.updateItems(visit, (draftItems) => draftItems.filter((item) => !items.includes(item)));
  return items.length;
}

/**
 * Moves a draft to another visit. The new ids are derived, so that repeating an interrupted move adds nothing.
 * An edit of an item that `sourceVisit` already has stays, because the patient would otherwise receive the item twice.
 * For the same reason, a guideline that `sourceVisit` already has is unchecked.
 */
export async function moveDraft(draftStore, sourceVisit, targetVisit) {
  const newItems = selectNewItems(draftStore.listItems(sourceVisit.id), sourceVisit.items);
  const movedItems = newItems.map((item) => ({
    ...item,
    id: deriveUuid(item.id, targetVisit.id),
    guidelineBodies: omitSentBodies(item.guidelineBodies ?? [], sourceVisit.guidelines),
  }));
  await draftStore.updateItems(targetVisit, (items) => movedItems.reduce(putDraftItem, items));
  await draftStore.updateItems(sourceVisit, (items) => items.filter((item) => !newItems.includes(item)));
}
