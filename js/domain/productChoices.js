// A product choice is `{productId, productName, brand, registrationNumber, type}`: what fills an application form.
import {resolveUnit} from './applicationForm';
import {formatNumericDate} from './calendarDates';
import {findProductByRegistration, searchCatalog, splitSearchWords} from './searchCatalog';

const NO_REGISTRATION = {productId: null, registrationNumber: null};
const MAX_SUGGESTION_COUNT = 3;

export function createRegistryChoice({id, name, brand, registrationNumber, applicationType}) {
  return {productId: id, productName: name, brand, registrationNumber, type: applicationType};
}

/** Takes only the product from `application`. Its GTIN, batch and expiry belong to another package. */
export function createOwnChoice({productId = null, productName, brand, registrationNumber = null, type}) {
  return {productId, productName, brand, registrationNumber, type};
}

export function createFreeTextChoice(productName) {
  return {...NO_REGISTRATION, productName};
}

/** Returns `[{choice, application, searchText}]` for the distinct products of `applications`, which are newest first. */
export function indexOwnProducts(applications) {
  const entries = new Map();
  for (const application of applications) {
    const {productName, brand, registrationNumber} = application;
    const key = registrationNumber ?? `${productName}\n${brand}`.toLowerCase();
    if (productName && !entries.has(key)) {
      const searchText = ` ${splitSearchWords(`${productName} ${brand} ${registrationNumber ?? ''}`).join(' ')}`;
      entries.set(key, {choice: createOwnChoice(application), application, searchText});
    }
  }
  return [...entries.values()];
}

/** Returns the choices that have a word starting with each word of `query`. An empty query matches all. */
export function searchOwnProducts(ownProductIndex, query) {
  const prefixes = splitSearchWords(query).map((word) => ` ${word}`);
  return ownProductIndex
    .filter(({searchText}) => prefixes.every((prefix) => searchText.includes(prefix)))
    .map(({choice}) => choice);
}

/** Returns `[{choice, registryProduct}]` for `query`: the user's own products, and then the catalog's others. */
export function listProductSuggestions(query, {ownProductIndex, catalogIndex, today}) {
  const ownRows = searchOwnProducts(ownProductIndex, query)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((choice) => ({choice, registryProduct: findProductByRegistration(catalogIndex, choice.registrationNumber)}));
  const catalogRows = searchCatalog(catalogIndex, query, {today})
    .slice(0, MAX_SUGGESTION_COUNT)
    .filter((product) => !ownRows.some(({choice}) => choice.registrationNumber === product.registrationNumber))
    .map((product) => ({choice: createRegistryChoice(product), registryProduct: product}));
  return [...ownRows, ...catalogRows].slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns `{value, label}` with distinct labels. The brand tells products of the same name apart. */
export function listProductOptions(products) {
  const options = products.map((product) => {
    const {productName, brand} = product;
    const isNameShared = products.some((other) => other.productName === productName && other.brand !== brand);
    return {value: product, label: isNameShared && brand ? `${productName} · ${brand}` : productName};
  });
  return options.filter((option, index) => options.findIndex(({label}) => label === option.label) === index);
}

/** Returns the form `values` without their registration. `registryProduct` is its product, when the device has it. */
export function dropRegistration(values, registryProduct) {
  // A GTIN that the registry lacks was read from the user's package, and stays whatever the product is called.
  const isGtinOfProduct = registryProduct?.gtins.includes(values.gtin);
  return {...values, ...NO_REGISTRATION, gtin: isGtinOfProduct ? null : values.gtin};
}

/**
 * Returns the form `values` with `choice`. `registryProduct` and `proposedType` are those of the product that it
 * replaces. A type other than `proposedType` is the user's own, and stays.
 */
export function applyProductChoice(values, choice, {registryProduct, proposedType}) {
  const isSameProduct = choice.registrationNumber === values.registrationNumber;
  const isTypeChosenByUser = values.type && values.type !== proposedType;
  return {
    ...(isSameProduct ? values : dropRegistration(values, registryProduct)),
    ...choice,
    brand: choice.brand ?? (values.registrationNumber ? '' : values.brand),
    type: isTypeChosenByUser ? values.type : (choice.type ?? values.type),
    isProductUnknown: false,
  };
}

/** Returns the form `values` with the unit of an earlier `application`, unless they already have an amount. */
export function applyEarlierUnit(values, {type, unit = null, unitLabel}) {
  if (values.amount !== '' || values.hasRegionAmounts) {
    return values;
  }
  // A null unit follows the form's type.
  return {...values, unit: unit === resolveUnit({type}) ? null : unit, unitLabel: unitLabel ?? ''};
}

function formatPackageFields({batch, expiryDate}) {
  return {batch, expiryDate: expiryDate && formatNumericDate(expiryDate)};
}

/** Returns the form `values` without the fields that `scan` has filled. Those that the user has typed since stay. */
export function dropScannedFields(values, scan) {
  const {batch, expiryDate} = formatPackageFields(scan);
  return {
    ...values,
    gtin: values.gtin === scan.gtin ? null : values.gtin,
    batch: values.batch === batch ? '' : values.batch,
    expiryDate: values.expiryDate === expiryDate ? '' : values.expiryDate,
  };
}

/**
 * Returns the form `values` with the fields of `scan`, which `parseBarcode` has read. Typed fields stay. Those that
 * `previousScan` has read from another product are cleared.
 */
export function applyBarcode(values, scan, previousScan) {
  const isOtherProduct = scan.gtin && previousScan?.gtin && scan.gtin !== previousScan.gtin;
  const keptValues = isOtherProduct ? dropScannedFields(values, previousScan) : values;
  const {batch, expiryDate} = formatPackageFields(scan);
  return {
    ...keptValues,
    gtin: scan.gtin ?? keptValues.gtin,
    batch: batch ?? keptValues.batch,
    expiryDate: expiryDate ?? keptValues.expiryDate,
  };
}
