import type { PropertyStatsResponse } from '../../services/api/generated';
import { useServerValue, type ServerValue } from '../useServerValue';

export function usePropertyStats(propertyId: string): ServerValue<PropertyStatsResponse> {
  return useServerValue(`stats:${propertyId}`, async (api) => {
    const { data } = await api.getPropertyStats({ path: { id: propertyId } });
    return data;
  });
}
