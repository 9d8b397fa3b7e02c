// A product choice is `{productId, productName, brand, registrationNumber, type}`: what fills an application form.
import {formatNumericDate} from './calendarDates';
import {splitSearchWords} from './searchCatalog';

const NO_REGISTRATION = {productId: null, registrationNumber: null};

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

/** Returns `[{choice, searchText}]` for the distinct products of `applications`, which are newest first. */
export function indexOwnProducts(applications) {
  const entries = new Map();
  for (const application of applications) {
    const {productName, brand, registrationNumber} = application;
    const key = registrationNumber ?? `${productName}\n${brand}`.toLowerCase();
    if (productName && !entries.has(key)) {
      const searchText = ` ${splitSearchWords(`${productName} ${brand} ${registrationNumber ?? ''}`).join(' ')}`;
      entries.set(key, {choice: createOwnChoice(application), searchText});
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

function formatPackageFields({batch, expiryDate}) {
  return {batch, expiryDate: expiryDate && formatNumericDate(expiryDate)};
}

/**
 * Returns the form `values` with the fields of `scan`, which `parseBarcode` has read. Typed fields stay. Those that
 * `previousScan` has read from another product are cleared.
 */
export function applyBarcode(values, scan, previousScan) {
  const isOtherProduct = scan.gtin && previousScan?.gtin && scan.gtin !== previousScan.gtin;
  const outdatedFields = isOtherProduct ? formatPackageFields(previousScan) : {};
  const packageEntries = Object.entries(formatPackageFields(scan)).map(([name, value]) => [
    name,
    value ?? (values[name] === outdatedFields[name] ? '' : values[name]),
  ]);
  return {...values, ...Object.fromEntries(packageEntries), gtin: scan.gtin ?? values.gtin};
}
