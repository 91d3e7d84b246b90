import { rawTimeZones } from '@vvo/tzdb';
import { data as currencies } from 'currency-codes';
import { getNames, registerLocale } from 'i18n-iso-countries';
import englishCountryNames from 'i18n-iso-countries/langs/en.json';
import spanishCountryNames from 'i18n-iso-countries/langs/es.json';
import portugueseCountryNames from 'i18n-iso-countries/langs/pt.json';
import { isSupportedCountry } from 'libphonenumber-js/max';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import upperFirst from 'lodash/upperFirst';

import type { Language } from '../languages';
import { createRecordSearch, normalizeSearchText } from '../search';

export interface RegionOption {
  key: string;
  label: string;
  description?: string;
}

const COUNTRY_NAMES = {
  en: englishCountryNames,
  'pt-BR': portugueseCountryNames,
  es: spanishCountryNames,
};

Object.values(COUNTRY_NAMES).forEach(registerLocale);

/** Only countries with a numbering plan, because phones are parsed with the agent's country. */
export const getCountryOptions = memoize((language: Language): RegionOption[] => {
  const options = Object.entries(getNames(COUNTRY_NAMES[language].locale))
    .filter(([countryCode]) => isSupportedCountry(countryCode))
    .map(([key, label]) => ({ key, label }));
  return sortBy(options, ({ label }) => normalizeSearchText(label));
});

export const getCurrencyOptions = memoize((language: Language): RegionOption[] =>
  currencies
    // An X code is a metal or an accounting unit, unless several countries share it, as with XOF.
    .filter(({ code, countries }) => !code.startsWith('X') || countries.length > 1)
    .map(({ code }) => ({ key: code, label: code, description: getCurrencyName(code, language) }))
);

export const TIME_ZONE_OPTIONS: RegionOption[] = sortBy(rawTimeZones, 'name').map(
  ({ name, mainCities }) => ({
    key: name,
    label: name.replaceAll('_', ' '),
    description: mainCities.join(', '),
  })
);

export const searchRegionOptions = createRecordSearch<RegionOption>(({ label, description }) => [
  label,
  description ?? null,
]);

/** Moves the option with `key` to the top, or adds it: a device can report an unlisted value. */
export function pinRegionOption(options: RegionOption[], key: string): RegionOption[] {
  const pinnedOption = options.find((option) => option.key === key) ?? { key, label: key };
  return [pinnedOption, ...options.filter((option) => option !== pinnedOption)];
}

/** Hermes has no Intl.DisplayNames, so this reads the name from an amount such as "2.00 euros". */
function getCurrencyName(currency: string, language: Language): string {
  const amount = (2).toLocaleString(language, {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
  });
  return upperFirst(amount.replace(/^[\d.,\s]+/, ''));
}
