import memoize from 'lodash/memoize';

// Constructing an Intl formatter costs far more than using one, so each is built once.
const getNumberFormatter = memoize(
  (locale: string, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
  (locale, options) => `${locale} ${JSON.stringify(options)}`
);

/** Whole amounts have no fraction digits; the others have exactly two. */
function getAmountOptions(amount: number): Intl.NumberFormatOptions {
  const digitCount = Number.isInteger(amount) ? 0 : 2;
  return { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount };
}

export function formatNumber(value: number, locale: string): string {
  return getNumberFormatter(locale, { maximumFractionDigits: 2 }).format(value);
}

export function formatMoney(amount: number, currency: string, locale: string): string {
  const options = { style: 'currency', currency, ...getAmountOptions(amount) } as const;
  return getNumberFormatter(locale, options).format(amount);
}

export function formatArea(areaM2: number, locale: string): string {
  return `${formatNumber(areaM2, locale)}\u00A0m²`;
}

/** Returns form text that `parsePrice` reads back as `amount`; null gives an empty field. */
export function formatPriceInput(amount: number | null, locale: string): string {
  return amount === null ? '' : getNumberFormatter(locale, getAmountOptions(amount)).format(amount);
}

/** Returns form text that `parseArea` reads back as `areaM2`; null gives an empty field. */
export function formatAreaInput(areaM2: number | null, locale: string): string {
  return areaM2 === null ? '' : formatNumber(areaM2, locale);
}
