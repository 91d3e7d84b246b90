import deburr from 'lodash/deburr';

const PUNCTUATION = /[\p{P}\p{Cf}+]/gu;
// The "0" of "031" is a trunk prefix, which E.164 numbers do not store.
const LEADING_ZEROS = /^0+(?=\d)/;

/**
 * Removes case, accents and punctuation. Without punctuation, a phone fragment such as "98888-77"
 * is a substring of the stored number.
 */
function normalizeCharacters(text: string): string {
  return deburr(text).toLowerCase().replace(PUNCTUATION, '');
}

/** Removes case, accents, punctuation and repeated spaces. */
export function normalizeSearchText(text: string): string {
  return normalizeCharacters(text).replace(/\s+/g, ' ').trim();
}

function getSearchTerms(query: string): string[] {
  return normalizeSearchText(query)
    .split(' ')
    .filter((term) => term !== '')
    .map((term) => term.replace(LEADING_ZEROS, ''));
}

/**
 * Creates a filter that keeps the records whose fields contain every word of the query, in any
 * order. Search keys are cached by record identity, so call this once, at module level.
 */
export function createRecordSearch<T extends object>(
  getSearchFields: (record: T) => (string | null)[]
): (records: readonly T[], query: string) => T[] {
  const searchKeys = new WeakMap<T, string>();

  function getSearchKey(record: T): string {
    let searchKey = searchKeys.get(record);
    if (searchKey === undefined) {
      searchKey = normalizeCharacters(getSearchFields(record).join(' '));
      searchKeys.set(record, searchKey);
    }
    return searchKey;
  }

  return (records, query) => {
    const terms = getSearchTerms(query);
    return records.filter((record) => terms.every((term) => getSearchKey(record).includes(term)));
  };
}
