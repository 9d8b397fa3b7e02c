// Offers what the clinic itself has recorded recently. An amount is never offered.
import {formatNumericDate} from './calendarDates';
import {cleanText, normalizeSearchText} from './text';
import {omitSentBodies} from './visitDraft';

const MAX_GUIDELINE_OPTION_COUNT = 3;

function normalizeName(name) {
  return normalizeSearchText(cleanText(name));
}

/** A brand that is still empty matches any brand. */
function isProductInForm(product, {productName, brand}) {
  return (
    normalizeName(product.productName) === normalizeName(productName) &&
    ['', normalizeName(product.brand)].includes(normalizeName(brand))
  );
}

export function findSelectedProduct(products, values) {
  return products.find((product) => isProductInForm(product, values));
}

function isUnexpired({expiryDate}, today) {
  return !expiryDate || expiryDate >= today;
}

export function listUnexpiredBatches(product, today) {
  return product.batches.filter((batch) => isUnexpired(batch, today));
}

/** Returns the first of the item `contents` for each product and unexpired batch that was applied `today`. */
export function listTodaysBatches(contents, today) {
  const batches = contents.filter((content) => content.date === today && content.batch && isUnexpired(content, today));
  const keys = batches.map(({productName, batch}) => `${normalizeName(productName)}\n${batch}`);
  return batches.filter((_, index) => keys.indexOf(keys[index]) === index);
}

export function findSelectedBatch(contents, values) {
  return contents.find((content) => content.batch === values.batch && isProductInForm(content, values));
}

/** Returns the first of `standardBodies` and all of `checkedBodies`, except those that the visit has received. */
export function listGuidelineOptions(standardBodies, sentGuidelines, checkedBodies) {
  return omitSentBodies([...new Set([...standardBodies, ...checkedBodies])], sentGuidelines).filter(
    (body, index) => index < MAX_GUIDELINE_OPTION_COUNT || checkedBodies.includes(body),
  );
}

/**
 * Returns the form values with `product`. The GTIN, batch, expiry and amounts of a different product are cleared.
 * The GTIN of `product` is not copied, because it identifies an earlier package, which may have had another size.
 */
export function applyProduct(values, product) {
  const {type, productId, productName, brand, registrationNumber, unit, unitLabel} = product;
  const isReplacing = values.productName.trim() !== '' && !isProductInForm(product, values);
  const hasAmount = !isReplacing && (values.amount !== '' || values.hasRegionAmounts);
  return {
    ...values,
    ...(isReplacing && {gtin: null, batch: '', expiryDate: '', amount: '', hasRegionAmounts: false, regionAmounts: {}}),
    ...(!hasAmount && {unit, unitLabel: unitLabel ?? ''}),
    type,
    productId,
    productName,
    brand,
    registrationNumber,
  };
}

export function applyBatch(values, {batch, expiryDate}) {
  return {...values, batch, expiryDate: expiryDate ? formatNumericDate(expiryDate) : ''};
}
