import { useMemo } from 'react';

import type { RecordActions } from '../sync/recordActions';
import { selectSyncState } from '../sync/syncState';
import { getAgent } from '../utils/recordMaps';
import type { Agent, Property, RecordOf, RecordType } from '../utils/records';
import { useAccount, useCacheState } from './useAppData';

// These hooks include pending edits. A record keeps its identity until its content changes.

export function useAgent(): Agent {
  return useCacheState((state) => getAgent(state.records));
}

export function useRecord<T extends RecordType>(
  recordType: T,
  id: string | null | undefined
): RecordOf<T> | undefined {
  return useCacheState((state) => (id ? state.records[recordType].get(id) : undefined));
}

function useRecordMap<T extends RecordType>(recordType: T): ReadonlyMap<string, RecordOf<T>> {
  return useCacheState((state) => state.records[recordType]);
}

/** The order is unspecified. */
export function useRecords<T extends RecordType>(recordType: T): readonly RecordOf<T>[] {
  const recordMap = useRecordMap(recordType);
  return useMemo(() => [...recordMap.values()], [recordMap]);
}

/** True while an empty list means "not loaded yet" and not "no records". */
export function useIsFirstSyncPending(): boolean {
  return useCacheState((state) => !selectSyncState(state)?.isCacheComplete);
}

/** Returns the properties in the order of `propertyIds`, omitting those not on this device. */
export function usePropertiesByIds(propertyIds: readonly string[]): Property[] {
  const propertiesById = useRecordMap('property');
  return propertyIds.flatMap((propertyId) => propertiesById.get(propertyId) ?? []);
}

export function useRecordActions(): RecordActions {
  return useAccount().recordActions;
}
