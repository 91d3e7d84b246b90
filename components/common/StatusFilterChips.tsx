import type { ReactElement } from 'react';

import { ChipRow } from './ChipRow';
import { FilterChip } from './FilterChip';

interface StatusFilterChipsProps<Filter extends string> {
  filters: readonly Filter[];
  getLabel: (filter: Filter) => string;
  getCount: (filter: Filter) => number;
  value: Filter;
  onChange: (filter: Filter) => void;
}

export function StatusFilterChips<Filter extends string>({
  filters,
  getLabel,
  getCount,
  value,
  onChange,
}: StatusFilterChipsProps<Filter>): ReactElement {
  return (
    <ChipRow>
      {filters.map((filter) => (
        <FilterChip
          key={filter}
          role="radio"
          label={getLabel(filter)}
          count={getCount(filter)}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
}
