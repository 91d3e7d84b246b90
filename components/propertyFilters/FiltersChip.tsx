import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countFilters, type FilterCriteria } from '../../utils/properties/propertyFilters';
import type { Property } from '../../utils/records';
import { FilterChip } from '../common/FilterChip';
import { Sheet } from '../common/Sheet';
import { FiltersForm } from './FiltersForm';

interface FiltersChipProps {
  /** The unfiltered properties, for the result count in the sheet. */
  properties: readonly Property[];
  filters: FilterCriteria;
  onChange: (filters: FilterCriteria) => void;
}

export function FiltersChip({ properties, filters, onChange }: FiltersChipProps): ReactElement {
  const { t } = useTranslation('portfolio');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const filterCount = countFilters(filters);

  function applyFilters(newFilters: FilterCriteria): void {
    setIsSheetVisible(false);
    onChange(newFilters);
  }

  return (
    <>
      <FilterChip
        icon="options-outline"
        label={t('filters.title')}
        count={filterCount > 0 ? filterCount : undefined}
        isSelected={filterCount > 0}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        title={t('filters.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}>
        <FiltersForm properties={properties} initialFilters={filters} onApply={applyFilters} />
      </Sheet>
    </>
  );
}
