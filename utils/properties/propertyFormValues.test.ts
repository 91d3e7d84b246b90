import { buildProperty } from '../../tests/support/builders';
import { NO_PHOTO_CHANGES } from './photoChanges';
import {
  buildPropertyFormValues,
  getPropertyChanges,
  parsePropertyFields,
} from './propertyFormValues';

function buildValues(fields = {}, locale = 'en-US') {
  return buildPropertyFormValues(buildProperty(fields), NO_PHOTO_CHANGES, locale);
}

it.each(['en-US', 'pt-BR', 'es-MX'])('reads back the amounts that it formats for %s', (locale) => {
  const amounts = { salePrice: 150_000, rentPrice: 2500.5, areaM2: 1072.5 };

  const values = buildValues({ transaction: 'both', ...amounts }, locale);

  expect(parsePropertyFields(values)).toMatchObject(amounts);
});

describe('getPropertyChanges', () => {
  it('finds no change when a price is retyped in another format', () => {
    const before = buildValues({ salePrice: 150_000 });

    expect(getPropertyChanges(before, { ...before, salePrice: '150 000' })).toEqual({});
  });

  it('returns only the edited part of the address', () => {
    const before = buildValues();
    const after = { ...before, address: { ...before.address, city: 'Recife' } };

    expect(getPropertyChanges(before, after)).toEqual({ address: { city: 'Recife' } });
  });

  it('clears the price that a new transaction type hides', () => {
    const before = buildValues({ transaction: 'both' });

    const changes = getPropertyChanges(before, { ...before, transaction: 'rent' });

    expect(changes).toEqual({ transaction: 'rent', salePrice: null });
  });
});
