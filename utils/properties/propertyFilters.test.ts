import { buildProperty } from '../../tests/support/builders';
import { EMPTY_FILTERS, filterProperties, sortProperties } from './propertyFilters';

const PROPERTIES = [
  buildProperty({
    transaction: 'sale',
    salePrice: 300_000,
    areaM2: 90,
    bedrooms: 3,
    createdAt: '2026-01-01T12:00:00Z',
  }),
  buildProperty({
    transaction: 'rent',
    rentPrice: 2500,
    areaM2: 40,
    bedrooms: 1,
    createdAt: '2026-03-01T12:00:00Z',
  }),
  buildProperty({
    transaction: 'both',
    salePrice: 400_000,
    rentPrice: 1800,
    areaM2: 60,
    createdAt: '2026-02-01T12:00:00Z',
  }),
];

function getTransactions(properties) {
  return properties.map((property) => property.transaction);
}

describe('filterProperties', () => {
  it.each([
    [{ transaction: 'sale' }, ['sale', 'both']],
    [{ transaction: 'rent' }, ['rent', 'both']],
    [{ minBedrooms: 2 }, ['sale', 'both']],
    [{ propertyType: 'land' }, []],
    [{ maxPrice: 2500 }, ['rent']],
    [{ minPrice: 400_000 }, ['both']],
    [{ transaction: 'rent', maxPrice: 2000 }, ['both']],
  ])('applies %j', (filters, expectedTransactions) => {
    const results = filterProperties(PROPERTIES, { ...EMPTY_FILTERS, ...filters });

    expect(getTransactions(results)).toEqual(expectedTransactions);
  });
});

describe('sortProperties', () => {
  it.each([
    ['newest', ['rent', 'both', 'sale']],
    ['priceAscending', ['rent', 'sale', 'both']],
    ['priceDescending', ['both', 'sale', 'rent']],
    ['areaDescending', ['sale', 'both', 'rent']],
  ])('sorts by %s', (sortOrder, expectedTransactions) => {
    expect(getTransactions(sortProperties(PROPERTIES, sortOrder))).toEqual(expectedTransactions);
  });
});
