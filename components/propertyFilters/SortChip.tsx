import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SORT_ORDERS, type SortOrder } from '../../utils/properties/propertyFilters';
import { FilterChip } from '../common/FilterChip';
import { OptionSheet } from '../common/OptionSheet';

interface SortChipProps {
  sortOrder: SortOrder;
  onChange: (sortOrder: SortOrder) => void;
}

export function SortChip({ sortOrder, onChange }: SortChipProps): ReactElement {
  const { t } = useTranslation('portfolio');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t(`sort.${sortOrder}`);

  return (
    <>
      <FilterChip
        icon="swap-vertical-outline"
        label={label}
        accessibilityLabel={`${t('sort.title')}: ${label}`}
        isSelected={false}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        title={t('sort.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        values={SORT_ORDERS}
        getLabel={(value) => t(`sort.${value}`)}
        selectedValue={sortOrder}
        onSelect={onChange}
      />
    </>
  );
}
