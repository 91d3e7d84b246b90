import orderBy from 'lodash/orderBy';

import type { Property } from '../records';
import { createRecordSearch } from '../search';

export const SORT_ORDERS = [
  'newest',
  'priceAscending',
  'priceDescending',
  'areaDescending',
] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

/** A null value does not filter. */
export interface FilterCriteria {
  transaction: 'sale' | 'rent' | null;
  propertyType: Property['propertyType'] | null;
  minBedrooms: number | null;
  minPrice: number | null;
  maxPrice: number | null;
}

export const EMPTY_FILTERS: FilterCriteria = {
  transaction: null,
  propertyType: null,
  minBedrooms: null,
  minPrice: null,
  maxPrice: null,
};

export function countFilters(filters: FilterCriteria): number {
  return Object.values(filters).filter((value) => value !== null).length;
}

/** Returns the price of the filtered transaction, or with no filter the card's main price. */
function getComparablePrice(property: Property, { transaction }: FilterCriteria): number {
  const isRentPrice = (transaction ?? property.transaction) === 'rent';
  return (isRentPrice ? property.rentPrice : property.salePrice) ?? 0;
}

function matchesFilters(property: Property, filters: FilterCriteria): boolean {
  const { transaction, propertyType, minBedrooms, minPrice, maxPrice } = filters;
  const price = getComparablePrice(property, filters);
  return (
    (transaction === null ||
      property.transaction === transaction ||
      property.transaction === 'both') &&
    (propertyType === null || property.propertyType === propertyType) &&
    (minBedrooms === null || property.bedrooms >= minBedrooms) &&
    (minPrice === null || price >= minPrice) &&
    (maxPrice === null || price <= maxPrice)
  );
}

export function filterProperties(
  properties: readonly Property[],
  filters: FilterCriteria
): Property[] {
  return properties.filter((property) => matchesFilters(property, filters));
}

/** Properties with equal values stay newest first. */
export function sortProperties(
  properties: readonly Property[],
  sortOrder: SortOrder,
  filters: FilterCriteria = EMPTY_FILTERS
): Property[] {
  const newestFirst = orderBy(properties, (property) => Date.parse(property.createdAt), 'desc');
  switch (sortOrder) {
    case 'newest':
      return newestFirst;
    case 'priceAscending':
      return orderBy(newestFirst, (property) => getComparablePrice(property, filters), 'asc');
    case 'priceDescending':
      return orderBy(newestFirst, (property) => getComparablePrice(property, filters), 'desc');
    case 'areaDescending':
      return orderBy(newestFirst, (property) => property.areaM2, 'desc');
  }
}

export const searchProperties = createRecordSearch<Property>(({ title, address }) => [
  title,
  ...Object.values(address),
]);
