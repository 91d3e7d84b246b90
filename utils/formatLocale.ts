/** Combines the language of `languageTag` with `countryCode`: ("pt-BR", "PT") gives "pt-PT". */
export function getFormatLocale(languageTag: string, countryCode: string): string {
  const [language] = languageTag.split('-');
  return `${language}-${countryCode}`;
}
