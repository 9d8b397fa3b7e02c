/** Merges translation files by top-level key, so that each feature's file can add to `errors` and `validation`. */
export function mergeTranslations(files) {
  const translations = {};
  for (const [section, entries] of files.flatMap(Object.entries)) {
    translations[section] = {...translations[section], ...entries};
  }
  return translations;
}
