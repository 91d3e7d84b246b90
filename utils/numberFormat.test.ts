import { getCountries } from 'libphonenumber-js/max';

import { getFormatLocale } from './languages';
import {
  formatArea,
  formatAreaInput,
  formatMoney,
  formatNumber,
  formatPriceInput,
} from './numberFormat';
import { parseArea, parsePrice } from './numberInput';

const ALL_LOCALES = ['en', 'pt-BR', 'es'].flatMap((language) =>
  getCountries().map((countryCode) => getFormatLocale(language, countryCode))
);

describe('formatMoney', () => {
  it('omits the fraction of a whole amount', () => {
    expect(formatMoney(150000, 'BRL', 'pt-BR')).toBe('R$\u00A0150.000');
  });

  it('shows two digits of a fraction', () => {
    expect(formatMoney(2500.5, 'USD', 'en-US')).toBe('$2,500.50');
  });

  it('distinguishes a foreign currency that has the local symbol', () => {
    expect(formatMoney(90000, 'ARS', 'es-AR')).toBe('$\u00A090.000');
    expect(formatMoney(90000, 'USD', 'es-AR')).toBe('US$\u00A090.000');
  });
});

describe('formatNumber', () => {
  it.each([
    ['pt-BR', '12.345,5'],
    ['es-MX', '12,345.5'],
  ])('uses the separators of %s', (locale, expected) => {
    expect(formatNumber(12345.5, locale)).toBe(expected);
  });
});

describe('formatArea', () => {
  it('joins the unit with a no-break space', () => {
    expect(formatArea(72.5, 'pt-BR')).toBe('72,5\u00A0m²');
  });
});

describe('formatPriceInput', () => {
  it.each([0.05, 2500.5, 150000, 12345678.99])('round-trips %d in every locale', (price) => {
    const failedLocales = ALL_LOCALES.filter(
      (locale) => parsePrice(formatPriceInput(price, locale)) !== price
    );

    expect(failedLocales).toEqual([]);
  });

  it('returns empty text for a missing price', () => {
    expect(formatPriceInput(null, 'en-US')).toBe('');
  });
});

describe('formatAreaInput', () => {
  it.each([72.5, 1200, 25000.25])('round-trips %d in every locale', (area) => {
    const failedLocales = ALL_LOCALES.filter(
      (locale) => parseArea(formatAreaInput(area, locale)) !== area
    );

    expect(failedLocales).toEqual([]);
  });

  it('returns empty text for a missing area', () => {
    expect(formatAreaInput(null, 'en-US')).toBe('');
  });
});
