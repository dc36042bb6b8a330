export const MAX_AMOUNT_MINOR = 100_000_000_000;
/** Rates are integer basis points: 1800 is 18%. */
export const FULL_RATE_BP = 10_000;

// These must equal Hyperswitch's exponents, or it would charge a multiple of the amount. They follow
// ISO 4217 except for IRR, ISK and MGA. Intl reports cash conventions instead, such as 0 for IQD.
const ZERO_DECIMAL_CURRENCIES =
  'BIF CLP DJF GNF IRR JPY KMF KRW MGA PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMAL_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');
const RUPEE_CURRENCIES = ['INR', 'LKR', 'MUR', 'NPR', 'PKR'];

// Ungrouped digits, groups of three (118,500) or Indian groups (1,18,500), then the decimals.
const DECIMAL_PATTERN = /^(\d+|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d+))?$/;

const formatterCache = new Map();

export function getCurrencyExponent(currency) {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

export function toMajorUnits(amountMinor, currency) {
  return amountMinor / 10 ** getCurrencyExponent(currency);
}

/** "₹1,18,500.50" */
export function formatMoney(amountMinor, currency) {
  if (!formatterCache.has(currency)) {
    const exponent = getCurrencyExponent(currency);
    const formatter = new Intl.NumberFormat(currency === 'INR' ? 'en-IN' : 'en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: exponent,
      maximumFractionDigits: exponent,
    });
    formatterCache.set(currency, formatter);
  }
  return formatterCache.get(currency).format(toMajorUnits(amountMinor, currency));
}

/** "118500.50", for inputs and exports. */
export function formatPlainAmount(amountMinor, currency) {
  return toMajorUnits(amountMinor, currency).toFixed(getCurrencyExponent(currency));
}

/** "12.5%" */
export function formatRate(rateBp) {
  return `${rateBp / 100}%`;
}

/** Returns `text` × 10^`exponent` as an integer, or null if that is not exact. */
function parseScaledDecimal(text, exponent) {
  const [, integerDigits, fractionDigits = ''] = text.match(DECIMAL_PATTERN) ?? [];
  if (!integerDigits || fractionDigits.length > exponent) return null;
  const value = Number(integerDigits.replace(/,/g, '') + fractionDigits.padEnd(exponent, '0'));
  return Number.isSafeInteger(value) ? value : null;
}

function stripCurrencyMarks(text, currency) {
  const symbol = formatMoney(0, currency).replace(/[\d.\s]/g, '');
  const marks = [currency, symbol, ...(RUPEE_CURRENCIES.includes(currency) ? ['RS.', 'RS'] : [])];
  const upperText = text.trim().toUpperCase().replace(/\/-$/, '');
  const prefix = marks.find((mark) => upperText.startsWith(mark)) ?? '';
  const suffix = marks.find((mark) => upperText.endsWith(mark)) ?? '';
  return upperText.slice(prefix.length, upperText.length - suffix.length).trim();
}

/** Reads a typed amount into minor units. Returns null if it is malformed or ambiguous. */
export function parseMoney(text, currency) {
  const exponent = getCurrencyExponent(currency);
  const digits = stripCurrencyMarks(text, currency);
  // With three decimals, the single comma of "18,500" could be a decimal comma.
  if (exponent === 3 && /^\d+,\d{3}$/.test(digits)) return null;
  return parseScaledDecimal(digits, exponent);
}

/** Reads "18" or "12.5%" into basis points, or returns null. */
export function parseRate(text) {
  return parseScaledDecimal(text.replace(/%\s*$/, '').trim(), 2);
}

/** `amountMinor` × `numerator` ÷ `denominator`, rounded half up. The product can exceed 2^53. */
export function scaleAmount(amountMinor, numerator, denominator) {
  const doubledProduct = BigInt(amountMinor) * BigInt(numerator * 2);
  return Number((doubledProduct + BigInt(denominator)) / BigInt(denominator * 2));
}

export function applyRate(amountMinor, rateBp) {
  return scaleAmount(amountMinor, rateBp, FULL_RATE_BP);
}

/** Equal parts, in whole major units where possible. The first part takes the remainder. */
export function divideAmount(totalMinor, partCount, currency) {
  const majorUnit = 10 ** getCurrencyExponent(currency);
  const step = totalMinor >= majorUnit * partCount ? majorUnit : 1;
  const partMinor = Math.floor(totalMinor / (partCount * step)) * step;
  return [totalMinor - partMinor * (partCount - 1), ...Array(partCount - 1).fill(partMinor)];
}
