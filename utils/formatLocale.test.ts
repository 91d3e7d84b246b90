import { getFormatLocale } from './formatLocale';

it.each([
  ['es', 'MX', 'es-MX'],
  ['pt-BR', 'PT', 'pt-PT'],
])('combines the language of %s with the country %s', (languageTag, countryCode, expected) => {
  expect(getFormatLocale(languageTag, countryCode)).toBe(expected);
});
