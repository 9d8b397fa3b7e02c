// Offers what the clinic itself has recorded recently. An amount is never offered.
import {formatNumericDate} from './calendarDates';
import {cleanText, normalizeSearchText} from './text';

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

/** Returns `{value, label}` with distinct labels. The brand tells products of the same name apart. */
export function listProductOptions(products) {
  const options = products.map((product) => {
    const {productName, brand} = product;
    const isNameShared = products.some((other) => other.productName === productName && other.brand !== brand);
    return {value: product, label: isNameShared && brand ? `${productName} · ${brand}` : productName};
  });
  return options.filter((option, index) => options.findIndex(({label}) => label === option.label) === index);
}

export function listUnexpiredBatches(product, today) {
  return product.batches.filter(({expiryDate}) => !expiryDate || expiryDate >= today);
}

/** Returns the form values with `product`. The batch, expiry and amounts of a different product are cleared. */
export function applyProduct(values, product) {
  const {type, productId, productName, brand, registrationNumber, gtin, unit, unitLabel} = product;
  const isReplacing = values.productName.trim() !== '' && !isProductInForm(product, values);
  const hasAmount = !isReplacing && (values.amount !== '' || values.hasRegionAmounts);
  return {
    ...values,
    ...(isReplacing && {batch: '', expiryDate: '', amount: '', hasRegionAmounts: false, regionAmounts: {}}),
    ...(!hasAmount && {unit, unitLabel: unitLabel ?? ''}),
    type,
    productId,
    productName,
    brand,
    registrationNumber,
    gtin,
  };
}

export function applyBatch(values, {batch, expiryDate}) {
  return {...values, batch, expiryDate: expiryDate ? formatNumericDate(expiryDate) : ''};
}
