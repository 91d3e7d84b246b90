import { isValidSlug, normalizeSlug, suggestSlug } from './slug';

describe('isValidSlug', () => {
  it.each(['ana', 'ana-souza-2', 'a'.repeat(40)])('accepts %s', (slug) => {
    expect(isValidSlug(slug)).toBe(true);
  });

  it.each(['ab', 'a'.repeat(41), 'Ana', 'joão', 'ana souza', 'ana_souza', 'ana\n'])(
    'rejects %j',
    (slug) => {
      expect(isValidSlug(slug)).toBe(false);
    }
  );
});

describe('normalizeSlug', () => {
  it('removes capitals and surrounding spaces', () => {
    expect(normalizeSlug('Ana-souza ')).toBe('ana-souza');
  });
});

describe('suggestSlug', () => {
  it.each([
    ['João Conceição', 'joao-conceicao'],
    [' Muñoz & Peña, S.A. ', 'munoz-pena-s-a'],
    ['Maria D’Ávila 🏠', 'maria-davila'],
    ['🏠🔑', ''],
  ])('converts "%s" to "%s"', (name, expected) => {
    expect(suggestSlug(name)).toBe(expected);
  });

  it('truncates a long name without leaving a trailing hyphen', () => {
    expect(suggestSlug(`${'a'.repeat(39)} Souza`)).toBe('a'.repeat(39));
  });
});
