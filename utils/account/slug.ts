import deburr from 'lodash/deburr';
import trim from 'lodash/trim';

export const MIN_SLUG_LENGTH = 3;
export const MAX_SLUG_LENGTH = 40;

const SLUG_PATTERN = new RegExp(`^[a-z0-9-]{${MIN_SLUG_LENGTH},${MAX_SLUG_LENGTH}}$`);

export function isValidSlug(slug: string): boolean {
  return SLUG_PATTERN.test(slug);
}

/** Removes the capital letter and trailing space that phone keyboards add. */
export function normalizeSlug(text: string): string {
  return text.trim().toLowerCase();
}

/** Derives a slug from `name`. The result is invalid if `name` has too few Latin characters. */
export function suggestSlug(name: string): string {
  const hyphenatedName = deburr(name)
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[^a-z0-9]+/g, '-');
  return trim(hyphenatedName.slice(0, MAX_SLUG_LENGTH), '-');
}
