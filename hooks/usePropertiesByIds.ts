import type { Property } from '../utils/records';
import { useRecordMap } from './useRecords';

/** Returns the properties in the order of `propertyIds`, omitting those not on this device. */
export function usePropertiesByIds(propertyIds: readonly string[]): Property[] {
  const propertiesById = useRecordMap('property');
  return propertyIds.flatMap((propertyId) => propertiesById.get(propertyId) ?? []);
}
