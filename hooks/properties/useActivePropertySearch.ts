import { useMemo, useState } from 'react';

import {
  EMPTY_FILTERS,
  filterProperties,
  searchProperties,
  sortProperties,
  type FilterCriteria,
  type SortOrder,
} from '../../utils/properties/propertyFilters';
import type { Property } from '../../utils/records';
import { useRecords } from '../useRecords';

interface ActivePropertySearch {
  activeCount: number;
  /** The active properties that match the query, before the filters apply. */
  queryMatches: Property[];
  results: Property[];
  filters: FilterCriteria;
  sortOrder: SortOrder;
  /** A React key that empties the search bar on each reset. */
  resetCount: number;
  setQuery: (query: string) => void;
  setFilters: (filters: FilterCriteria) => void;
  setSortOrder: (sortOrder: SortOrder) => void;
  reset: () => void;
}

export function useActivePropertySearch(): ActivePropertySearch {
  const properties = useRecords('property');
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const [sortOrder, setSortOrder] = useState<SortOrder>('newest');
  const [resetCount, setResetCount] = useState(0);

  const selection = useMemo(() => {
    const activeProperties = properties.filter(({ status }) => status === 'active');
    const queryMatches = searchProperties(activeProperties, query);
    const results = sortProperties(filterProperties(queryMatches, filters), sortOrder, filters);
    return { activeCount: activeProperties.length, queryMatches, results };
  }, [filters, properties, query, sortOrder]);

  function resetSearch(): void {
    setQuery('');
    setFilters(EMPTY_FILTERS);
    setResetCount(resetCount + 1);
  }

  return {
    ...selection,
    filters,
    sortOrder,
    resetCount,
    setQuery,
    setFilters,
    setSortOrder,
    reset: resetSearch,
  };
}
