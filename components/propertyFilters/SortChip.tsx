import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SORT_ORDERS, type SortOrder } from '../../utils/properties/propertyFilters';
import { FilterChip } from '../common/FilterChip';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';

interface SortChipProps {
  sortOrder: SortOrder;
  onChange: (sortOrder: SortOrder) => void;
}

export function SortChip({ sortOrder, onChange }: SortChipProps): ReactElement {
  const { t } = useTranslation('portfolio');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t(`sort.${sortOrder}`);

  function selectSortOrder(selectedOrder: SortOrder): void {
    setIsSheetVisible(false);
    onChange(selectedOrder);
  }

  return (
    <>
      <FilterChip
        icon="swap-vertical-outline"
        label={label}
        accessibilityLabel={`${t('sort.title')}: ${label}`}
        isSelected={false}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        title={t('sort.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}>
        <View role="radiogroup">
          {SORT_ORDERS.map((option) => (
            <OptionRow
              key={option}
              label={t(`sort.${option}`)}
              isSelected={option === sortOrder}
              onPress={() => selectSortOrder(option)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
