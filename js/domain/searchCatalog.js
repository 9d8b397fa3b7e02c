// Searches registry products on the device, with the matching and ranking of the server's `search_products`.
/** @typedef {import('../api/schema').components['schemas']['RegistryProduct']} RegistryProduct */
import {normalizeSearchText} from './text';

const MEDICINE_NUMBER_LENGTH = 9;
const PRESENTATION_NUMBER_LENGTH = 13;
// The words of a number as a package prints it, such as "Reg. MS 1.9860.0019.001-2".
const LABELED_NUMBER = /^(?:reg|registro|anvisa|ms|no|n)*(\d{7,})$/;

/** Returns the words of `text` in lower case, without accents and periods, so that "E.P.T.Q." is one word. */
export function splitSearchWords(text) {
  return normalizeSearchText(text.replace(/[®™]/g, ' ').replace(/\./g, '')).match(/[a-z0-9]+/g) ?? [];
}

/**
 * A device's validity can pass while it is stored. A medicine's status wins over its date.
 * @param {RegistryProduct} product
 */
export function isRegistrationCurrent({status, source, validUntil}, today) {
  return status === 'active' && (source === 'medicines' || !validUntil || validUntil >= today);
}

function compareNames({searchName: firstName}, {searchName: secondName}) {
  return firstName === secondName ? 0 : firstName < secondName ? -1 : 1;
}

/** Sorts `products` once into the order of equally good results, so that a keystroke only scores them. */
export function createCatalogIndex(products) {
  return [...products].sort((first, second) => first.brandRank - second.brandRank || compareNames(first, second));
}

function hasNumber({registrationNumber, gtins}, digits) {
  const isRegistrationMatch =
    digits.length === PRESENTATION_NUMBER_LENGTH
      ? registrationNumber === digits.slice(0, MEDICINE_NUMBER_LENGTH)
      : registrationNumber.startsWith(digits);
  return isRegistrationMatch || gtins.includes(digits.padStart(14, '0'));
}

/** Returns the products that have the number in `query`, or a word that starts with each of its words. */
export function searchCatalog(catalogIndex, query, {today, includeExpired = false}) {
  const words = splitSearchWords(query);
  if (words.length === 0) {
    return [];
  }
  const digits = LABELED_NUMBER.exec(words.join(''))?.[1];
  const prefixes = words.map((word) => ` ${word}`);
  const matches = [];
  for (const product of catalogIndex) {
    const isMatch = digits
      ? hasNumber(product, digits)
      : prefixes.every((prefix) => product.searchText.includes(prefix));
    const isCurrent = isMatch && isRegistrationCurrent(product, today);
    if (isCurrent || (isMatch && includeExpired)) {
      // Each criterion outweighs all later ones.
      const score =
        (product.applicationType ? 8 : 0) +
        (isCurrent ? 4 : 0) +
        (prefixes.every((prefix) => product.searchName.includes(prefix)) ? 2 : 0) +
        (prefixes.some((prefix) => product.searchName.startsWith(prefix)) ? 1 : 0);
      matches.push({product, score});
    }
  }
  return matches.sort((first, second) => second.score - first.score).map(({product}) => product);
}

/** Returns `products` in their order, followed by the others of `newerProducts`. The newer copy of a product wins. */
export function mergeProducts(products, newerProducts) {
  return [...new Map([...products, ...newerProducts].map((product) => [product.id, product])).values()];
}

export function findProductByRegistration(products, registrationNumber) {
  return products.find((product) => product.registrationNumber === registrationNumber);
}

/** Returns the product that has `gtin`, preferring a current registration, or undefined. */
export function findProductByGtin(products, gtin, today) {
  const matches = products.filter((product) => product.gtins.includes(gtin));
  return matches.find((product) => isRegistrationCurrent(product, today)) ?? matches[0];
}
