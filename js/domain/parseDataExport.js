import {readApplication, readHomeProduct, readRoutineCheck} from './exportRecordReaders';
import {
  createEnumReader,
  createListReader,
  createObjectReader,
  createOptionalReader,
  InvalidValueError,
  readTimestamp,
  readUuid,
} from './jsonReaders';

export const MAX_IMPORT_BYTE_COUNT = 25 * 1024 * 1024;
const EXPORT_FORMAT = 'semblante-export';
const EXPORT_VERSION = 1;
const SUMMARY_FORMAT = 'semblante-codex';

const readDataExport = createObjectReader({
  version: createEnumReader([EXPORT_VERSION]),
  exportedAt: readTimestamp,
  account: createObjectReader({id: readUuid}),
  applications: createListReader(readApplication),
  homeProducts: createListReader(readHomeProduct),
  routineChecks: createListReader(readRoutineCheck),
  // Photos are only counted.
  photos: createOptionalReader(createListReader(createObjectReader({})), []),
});

function createRefusal(code, message) {
  return Object.assign(new Error(message), {code});
}

function parseJson(text) {
  // An export escapes U+FFFD, so an unescaped one marks bytes that the decoder could not read.
  if (text.includes('\ufffd')) {
    throw createRefusal('import_not_json', 'The file is not valid UTF-8.');
  }
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    throw createRefusal('import_not_json', 'The file is not valid JSON.');
  }
}

function assertImportableFormat(content) {
  if (content?.format === SUMMARY_FORMAT) {
    throw createRefusal('import_summary', `The file has the format ${SUMMARY_FORMAT}, not ${EXPORT_FORMAT}.`);
  }
  if (content?.format !== EXPORT_FORMAT) {
    throw createRefusal('import_foreign', `The file does not have the format ${EXPORT_FORMAT}.`);
  }
  if (typeof content.version === 'number' && content.version > EXPORT_VERSION) {
    throw createRefusal('import_newer', `The file has version ${content.version}, and ${EXPORT_VERSION} is supported.`);
  }
  if (content.account?.role === 'clinic') {
    throw createRefusal('import_clinic', 'The file is the export of an account with the role clinic.');
  }
}

function assertValidReferences({homeProducts, routineChecks}) {
  const productIds = new Set(homeProducts.map(({id}) => id));
  const index = routineChecks.findIndex((check) => !productIds.has(check.homeProductId));
  if (index !== -1) {
    throw new InvalidValueError(`routineChecks[${index}].homeProductId`);
  }
}

/** A repeated id would otherwise make one record silently replace another. */
function assertUniqueIds(records, path) {
  const ids = new Set();
  records.forEach((record, index) => {
    if (record && ids.has(record.id)) {
      throw new InvalidValueError(`${path}[${index}].id`);
    }
    ids.add(record?.id);
  });
}

/**
 * Returns the validated, importable part of a patient's data export. It throws an error with an `import_*` code for a
 * file of another kind, and InvalidValueError for a damaged one.
 */
export function parseDataExport(text) {
  const content = parseJson(text);
  assertImportableFormat(content);
  const {exportedAt, account, applications, homeProducts, routineChecks, photos} = readDataExport(content, '');
  assertUniqueIds(applications, 'applications');
  assertUniqueIds(homeProducts, 'homeProducts');
  assertValidReferences({homeProducts, routineChecks});
  const confirmedApplications = applications.filter(Boolean);
  return {
    exportedAt,
    sourceUserId: account.id,
    applications: confirmedApplications,
    homeProducts,
    routineChecks: routineChecks.filter((check) => check.doneAt),
    unconfirmedCount: applications.length - confirmedApplications.length,
    photoCount: photos.length,
  };
}
