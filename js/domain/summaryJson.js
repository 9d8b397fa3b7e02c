// The Codex as JSON. docs/codex.md describes the format.
import {isAppliedAfterExpiry} from './applications';
import {listPeriodsOfUse, selectActiveProducts, selectArchivedProducts} from './homeProducts';
import {groupByProduct, groupByType} from './summary';

const FORMAT_VERSION = 1;
const DATE_LENGTHS = {year: 4, month: 7, day: 10};

/** Lists each field by name, so that a new field of the record never leaves the app by default. */
function serializeApplication(application) {
  return {
    // Without the unknown parts, a reader cannot mistake an approximate date for an exact one.
    date: application.date.slice(0, DATE_LENGTHS[application.datePrecision]),
    datePrecision: application.datePrecision,
    type: application.type,
    productName: application.productName || null,
    brand: application.brand || null,
    registrationNumber: application.registrationNumber ?? null,
    gtin: application.gtin ?? null,
    batch: application.batch ?? null,
    expiryDate: application.expiryDate ?? null,
    isAppliedAfterExpiry: isAppliedAfterExpiry(application),
    amount: application.amount ?? null,
    unit: application.unit ?? null,
    unitLabel: application.unitLabel ?? null,
    regionIds: application.regionIds,
    regionAmounts: application.regionAmounts ?? null,
    professional: application.professional ?? null,
    source: application.source,
    clinicName: application.clinicName ?? null,
    notes: application.notes ?? null,
    patientNote: application.patientNote ?? null,
  };
}

function serializeProduct({applications, batches}) {
  const [{type, productName, brand}] = applications;
  return {type, productName: productName || null, brand: brand || null, applicationCount: applications.length, batches};
}

function serializeHomeProduct(product) {
  const {name, brand, category, slots, weekdays} = product;
  return {name, brand: brand ?? null, category, slots, weekdays, periodsOfUse: listPeriodsOfUse(product)};
}

/** `history` must already lack the private notes unless `includesPrivateNotes` is true. */
export function createSummaryJson({patientName, history, homeProducts, includesPrivateNotes, disclaimer}) {
  const summary = {
    format: 'semblante-codex',
    formatVersion: FORMAT_VERSION,
    generatedAt: new Date().toISOString(),
    disclaimer,
    patientName,
    includesPrivateNotes,
    totalsByType: Object.fromEntries(groupByType(history).map(({type, applications}) => [type, applications.length])),
    products: groupByProduct(history).map(serializeProduct),
    applications: history.map(serializeApplication),
    homeRoutine: selectActiveProducts(homeProducts).map(serializeHomeProduct),
    homeProductHistory: selectArchivedProducts(homeProducts).map(serializeHomeProduct),
  };
  return JSON.stringify(summary, null, 2);
}
