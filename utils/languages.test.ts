import { findNearestLanguage, getFormatLocale } from './languages';

describe('findNearestLanguage', () => {
  it.each([
    ['pt-BR', 'pt-BR'],
    ['pt-PT', 'pt-BR'],
    ['es-419', 'es'],
    ['en-GB', 'en'],
  ])('maps %s to %s', (languageTag, expected) => {
    expect(findNearestLanguage(languageTag)).toBe(expected);
  });

  it('falls back to English for an unsupported language', () => {
    expect(findNearestLanguage('ja-JP')).toBe('en');
  });
});

it.each([
  ['es', 'MX', 'es-MX'],
  ['pt-BR', 'PT', 'pt-PT'],
])('combines the language of %s with the country %s', (languageTag, countryCode, expected) => {
  expect(getFormatLocale(languageTag, countryCode)).toBe(expected);
});
