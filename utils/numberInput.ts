/** 13 integer digits and 2 decimals are the most that a double represents exactly. */
const MAX_INTEGER_DIGITS = 13;

const CURRENCY_PREFIX = /^(?:U\$[SD]|[A-Z]{0,3}\p{Sc}|S\/\.?)/iu;
// A suffix takes no letters, because the "k" of "150k€" is a multiplier.
const CURRENCY_SUFFIX = /\p{Sc}$/u;
const AREA_UNIT_SUFFIX = /m2$/i;

// Three digits after a separator are a thousands group, so a fraction has at most two.
const FRACTION = /([.,])(\d{0,2})$/;
const UNGROUPED_INTEGER = /^\d+$/;
const THOUSANDS_GROUPED_INTEGER = /^[1-9]\d{0,2}([., '’])\d{3}(?:\1\d{3})*$/;
const LAKH_GROUPED_INTEGER = /^[1-9]\d?(?:,\d{2})+,\d{3}$/;
const INTEGER_PATTERNS = [UNGROUPED_INTEGER, THOUSANDS_GROUPED_INTEGER, LAKH_GROUPED_INTEGER];

/** Maps no-break spaces, full-width digits and "²" to ASCII, and drops invisible characters. */
function normalizeInput(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
}

function parseDecimal(text: string): number | null {
  const [fraction = '', decimalSeparator, fractionDigits = ''] = FRACTION.exec(text) ?? [];
  const integerPart = text.slice(0, text.length - fraction.length);
  const integerDigits = integerPart.replace(/\D/g, '');

  const isWellGrouped = INTEGER_PATTERNS.some((pattern) => pattern.test(integerPart));
  const reusesSeparator = decimalSeparator !== undefined && integerPart.includes(decimalSeparator);
  if (!isWellGrouped || reusesSeparator || integerDigits.length > MAX_INTEGER_DIGITS) {
    return null;
  }
  return Number(`${integerDigits}.${fractionDigits}`);
}

/**
 * Parses a price with either decimal separator, an optional currency symbol and, if `currency`
 * is given, that ISO 4217 code. Returns null if `text` is empty or malformed.
 */
export function parsePrice(text: string, currency = ''): number | null {
  const currencyCode = new RegExp(`^${currency}|${currency}$`, 'i');
  const amount = normalizeInput(text)
    .replace(currencyCode, '')
    .trim()
    .replace(CURRENCY_PREFIX, '')
    .replace(CURRENCY_SUFFIX, '');
  return parseDecimal(amount.trim());
}

/** Parses an area with an optional "m²" unit. Returns null if `text` is empty or malformed. */
export function parseArea(text: string): number | null {
  return parseDecimal(normalizeInput(text).replace(AREA_UNIT_SUFFIX, '').trim());
}
