import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatLocale } from '../../hooks/useFormatLocale';
import { formatPriceInput } from '../../utils/numberFormat';
import { countFilters, type FilterCriteria } from '../../utils/properties/propertyFilters';
import { FilterChip } from '../common/FilterChip';

interface ActiveFilterChipsProps {
  filters: FilterCriteria;
  onChange: (filters: FilterCriteria) => void;
}

export function ActiveFilterChips({
  filters,
  onChange,
}: ActiveFilterChipsProps): ReactElement | null {
  const { t } = useTranslation(['portfolio', 'common']);
  const locale = useFormatLocale();
  const { transaction, propertyType, minBedrooms, minPrice, maxPrice } = filters;

  function renderChip(name: keyof FilterCriteria, label: string): ReactElement {
    return (
      <FilterChip
        isSelected
        label={label}
        accessibilityLabel={t('filters.remove', { label })}
        trailingIcon="close"
        onPress={() => onChange({ ...filters, [name]: null })}
      />
    );
  }

  if (countFilters(filters) === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2 px-6 pb-4">
      {transaction && renderChip('transaction', t(`common:transaction.${transaction}`))}
      {propertyType && renderChip('propertyType', t(`common:propertyType.${propertyType}`))}
      {minBedrooms !== null &&
        renderChip('minBedrooms', t('filters.bedroomsChip', { minBedrooms }))}
      {minPrice !== null &&
        renderChip(
          'minPrice',
          t('filters.minPriceChip', { price: formatPriceInput(minPrice, locale) })
        )}
      {maxPrice !== null &&
        renderChip(
          'maxPrice',
          t('filters.maxPriceChip', { price: formatPriceInput(maxPrice, locale) })
        )}
    </View>
  );
}
