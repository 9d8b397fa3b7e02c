import {normalizeBatch, normalizeSearchText} from './text';

const SEARCHED_FIELDS = ['productName', 'brand', 'professional', 'clinicName', 'notes', 'patientNote'];

/** Normalizes the searched text once, so that a keystroke only compares strings. */
export function createSearchIndex(applications) {
  return applications.map((application) => ({
    application,
    batch: normalizeBatch(application.batch ?? ''),
    text: normalizeSearchText(SEARCHED_FIELDS.map((name) => application[name] ?? '').join(' ')),
  }));
}

/** Returns the applications whose batch contains the whole `query`, or that contain each of its words. */
export function searchApplications(searchIndex, query) {
  // People copy a batch together with its label, as in "Lote: C7731".
  const unlabeledQuery = query.replace(/^\s*(lote|lot|batch)[\s:]+(?=\S)/i, '');
  const batchQuery = normalizeBatch(unlabeledQuery);
  const words = normalizeSearchText(unlabeledQuery)
    .split(/\s+/)
    .map((word) => ({word, batchWord: normalizeBatch(word)}));
  return searchIndex
    .filter(
      ({batch, text}) =>
        batch.includes(batchQuery) ||
        words.every(({word, batchWord}) => text.includes(word) || batch.includes(batchWord)),
    )
    .map(({application}) => application);
}
