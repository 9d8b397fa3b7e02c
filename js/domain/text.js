export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 5000;

// NUL, or a surrogate without its pair. The server can store neither.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

/** Returns typed `text` as the server stores it. */
export function cleanText(text) {
  return text.replace(UNSTORABLE_CHARACTERS, '').normalize('NFC').trim();
}

/** Returns a `validation` key, or undefined when `text` is valid. */
export function validateText(text, {isRequired = false, maxLength = MAX_NAME_LENGTH} = {}) {
  const {length} = cleanText(text);
  if (isRequired && length === 0) {
    return 'required';
  }
  return length > maxLength ? `maxLength${maxLength}` : undefined;
}

/** Returns `errors` without its empty entries, as Formik expects. */
export function omitEmptyErrors(errors) {
  return Object.fromEntries(Object.entries(errors).filter(([, error]) => error));
}

/** Returns `text` in lower case, without accents and trademark signs. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f®™]/g, '')
    .toLowerCase();
}

/** Returns `batch` in lower case, without spaces and hyphens. */
export function normalizeBatch(batch) {
  return batch.toLowerCase().replace(/[\s\u2010-\u2015-]/g, '');
}
