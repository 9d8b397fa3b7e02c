import {v5 as deriveUuid} from 'uuid';
import {fetchVisitPage, sendGuideline} from '../../api/clinic';
import {selectRecallRecipients} from '../../domain/clinicItems';

const SKIPPED_ERROR_CODES = ['link_revoked', 'too_many_guidelines'];

/**
 * Sends `body` to each of `visitIds`, and resolves with the number of visits that have it. Each id derives from
 * `formId`, the visit and the text, so a retry repeats nothing. Among several visits, one that refuses it is skipped.
 */
export async function sendGuidelines(client, {formId, visitIds, body}) {
  let sentCount = 0;
  for (const visitId of visitIds) {
    try {
      await sendGuideline(client, {id: deriveUuid(`${visitId}:${body}`, formId), visitId, body});
      sentCount += 1;
    } catch (error) {
      if (!SKIPPED_ERROR_CODES.includes(error.code) || visitIds.length === 1) {
        throw error;
      }
    }
  }
  return sentCount;
}

/** Reads every page of the search for `batch`, and resolves with the visits that a recall concerns. */
export async function fetchRecallRecipients(client, batch) {
  const visits = [];
  let cursor;
  do {
    const page = await fetchVisitPage(client, {batch, cursor});
    visits.push(...page.visits);
    cursor = page.nextCursor;
  } while (cursor);
  return selectRecallRecipients(visits, batch);
}
