import {normalizeBatch, normalizeSearchText} from './text';

const SEARCHED_FIELDS = ['productName', 'brand', 'professional', 'clinicName', 'notes', 'patientNote'];
// People copy a batch from a recall notice with its label and punctuation, as in "Botox, lote nº C7731."
const BATCH_LABEL_PATTERN = /\b(lotes?|lot|batch)\b[\s:.#]*(n\.?[º°]|no\.)?/g;
const WORD_SEPARATOR_PATTERN = /[\s,;:#()"“”\u200b-\u200f]+/;

/** Normalizes the searched text once, so that a keystroke only compares strings. */
export function createSearchIndex(applications) {
  return applications.map((application) => ({
    application,
    batch: normalizeBatch(application.batch ?? ''),
    text: normalizeSearchText(SEARCHED_FIELDS.map((name) => application[name] ?? '').join(' ')),
  }));
}

function splitWords(text) {
  return text
    .split(WORD_SEPARATOR_PATTERN)
    .map((word) => word.replace(/\.$/, ''))
    .filter(normalizeBatch);
}

/** Drops the label of a batch, unless `query` has nothing else. */
function listQueryWords(query) {
  const text = normalizeSearchText(query);
  const words = splitWords(text.replace(BATCH_LABEL_PATTERN, ' '));
  return words.length > 0 ? words : splitWords(text);
}

/**
 * Returns the applications that contain each word of `query`. One whose batch equals any of the words also matches,
 * because a recall notice can list several batches.
 */
export function searchApplications(searchIndex, query) {
  const words = listQueryWords(query);
  if (words.length === 0) {
    return [];
  }
  const batchWords = words.map(normalizeBatch);
  return searchIndex
    .filter(
      ({batch, text}) =>
        batchWords.includes(batch) ||
        words.every((word, index) => text.includes(word) || batch.includes(batchWords[index])),
    )
    .map(({application}) => application);
}
