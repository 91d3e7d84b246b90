import differenceBy from 'lodash/differenceBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import type { Property } from '../records';
import { normalizeSearchText } from '../search';

const SEPARATOR = /[,;\n]/;
const MAX_SUGGESTION_COUNT = 6;

/** Splits a typed list, dropping blank entries and repeats that differ only in case or accents. */
export function parseNeighbourhoods(text: string): string[] {
  const names = text.split(SEPARATOR).map((name) => name.trim());
  return uniqBy(
    names.filter((name) => normalizeSearchText(name) !== ''),
    normalizeSearchText
  );
}

export function formatNeighbourhoods(names: string[]): string {
  return names.join(', ');
}

interface NeighbourhoodSuggestion {
  name: string;
  /** The text of the field once the suggestion is accepted. */
  completedText: string;
}

/**
 * Suggests the neighbourhoods of `properties` that `text` does not list yet. If the last entry of
 * `text` is a fragment of some of them, only those are suggested, and they replace it.
 */
export function suggestNeighbourhoods(
  text: string,
  properties: readonly Property[]
): NeighbourhoodSuggestion[] {
  const typedNames = parseNeighbourhoods(text);
  const knownNames = parseNeighbourhoods(
    formatNeighbourhoods(properties.map((property) => property.address.neighbourhood))
  );
  const unlistedNames = differenceBy(knownNames, typedNames, normalizeSearchText);

  const lastEntry = normalizeSearchText(text.split(SEPARATOR).at(-1) ?? '');
  const isFragment = lastEntry !== '' && !knownNames.map(normalizeSearchText).includes(lastEntry);
  const completions = unlistedNames.filter(
    (name) => isFragment && normalizeSearchText(name).includes(lastEntry)
  );

  return completions.length > 0
    ? buildSuggestions(completions, typedNames.slice(0, -1))
    : buildSuggestions(unlistedNames, typedNames);
}

function buildSuggestions(names: string[], precedingNames: string[]): NeighbourhoodSuggestion[] {
  return sortBy(names, normalizeSearchText)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((name) => ({ name, completedText: formatNeighbourhoods([...precedingNames, name]) }));
}
