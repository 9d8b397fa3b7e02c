const MAX_AMOUNT = 99999;
const DECIMAL_COUNT = 3;

function getDecimalSeparator(language) {
  return language === 'en' ? '.' : ',';
}

function roundAmount(amount) {
  return Number(amount.toFixed(DECIMAL_COUNT));
}

/** Parses a number with a decimal comma or point. Returns `{amount}`, or `{error}` with a `validation` key. */
export function parseAmount(text, language) {
  const match = /^(-?\d*)(?:([.,])(\d*))?$/.exec(text.trim());
  if (!match || !/\d/.test(text)) {
    return {error: 'invalidAmount'};
  }
  const [, integerDigits, separator, fractionDigits = ''] = match;
  const resemblesThousands = /^[1-9]\d{0,2}$/.test(integerDigits) && fractionDigits.length === 3;
  if (resemblesThousands && (separator !== getDecimalSeparator(language) || fractionDigits === '000')) {
    return {error: 'ambiguousAmount'};
  }
  const amount = Number(`${integerDigits}.${fractionDigits}`);
  if (amount <= 0) {
    return {error: 'amountNotPositive'};
  }
  if (amount > MAX_AMOUNT) {
    return {error: 'amountTooLarge'};
  }
  return roundAmount(amount) === amount ? {amount} : {error: 'amountTooPrecise'};
}

export function sumAmounts(amounts) {
  return roundAmount(amounts.reduce((sum, amount) => sum + amount, 0));
}

/** Formats without thousands separators, so that `parseAmount` reads the result back. */
export function formatAmountNumber(amount, language) {
  return String(amount).replace('.', getDecimalSeparator(language));
}
