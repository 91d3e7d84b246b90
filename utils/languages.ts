export const LANGUAGES = ['en', 'pt-BR', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each name is in its own language, so that an agent can find theirs from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  'pt-BR': 'Português',
  es: 'Español',
};

function getPrimarySubtag(languageTag: string): string | undefined {
  return languageTag.toLowerCase().split('-')[0];
}

/** Maps any BCP 47 tag to a language that the app is translated into: `pt-PT` gives `pt-BR`. */
export function findNearestLanguage(languageTag: string): Language {
  const subtag = getPrimarySubtag(languageTag);
  return LANGUAGES.find((language) => getPrimarySubtag(language) === subtag) ?? DEFAULT_LANGUAGE;
}

/** Combines the language of `languageTag` with `countryCode`: ("pt-BR", "PT") gives "pt-PT". */
export function getFormatLocale(languageTag: string, countryCode: string): string {
  const [language] = languageTag.split('-');
  return `${language}-${countryCode}`;
}
