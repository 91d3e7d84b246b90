import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatLocale } from '../../hooks/useFormatLocale';
import { formatPriceInput } from '../../utils/numberFormat';
import {
  EMPTY_FILTERS,
  filterProperties,
  type FilterCriteria,
} from '../../utils/properties/propertyFilters';
import { propertyFilterSchema } from '../../utils/properties/propertyFilterSchema';
import { PROPERTY_TYPES } from '../../utils/properties/propertyFormSchema';
import type { Property } from '../../utils/records';
import { ActionButton } from '../common/ActionButton';
import { FormTextField } from '../common/FormTextField';
import { OptionalChoiceField } from './OptionalChoiceField';

const BEDROOM_COUNTS = [1, 2, 3, 4];

interface FiltersFormProps {
  properties: readonly Property[];
  initialFilters: FilterCriteria;
  onApply: (filters: FilterCriteria) => void;
}

export function FiltersForm({
  properties,
  initialFilters,
  onApply,
}: FiltersFormProps): ReactElement {
  const { t } = useTranslation(['portfolio', 'common']);
  const locale = useFormatLocale();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(propertyFilterSchema),
    defaultValues: {
      ...initialFilters,
      minPrice: formatPriceInput(initialFilters.minPrice, locale),
      maxPrice: formatPriceInput(initialFilters.maxPrice, locale),
    },
  });
  const { field: transaction } = useController({ control, name: 'transaction' });
  const { field: propertyType } = useController({ control, name: 'propertyType' });
  const { field: minBedrooms } = useController({ control, name: 'minBedrooms' });
  const { data: validFilters } = propertyFilterSchema.safeParse(useWatch({ control }));
  const submitLabel = validFilters
    ? t('filters.showResults', { count: filterProperties(properties, validFilters).length })
    : t('filters.apply');

  return (
    <>
      <OptionalChoiceField
        label={t('filters.transaction')}
        choices={['sale', 'rent'] as const}
        getLabel={(value) => t(`common:transaction.${value}`)}
        value={transaction.value}
        onChange={transaction.onChange}
      />
      <OptionalChoiceField
        label={t('filters.propertyType')}
        choices={PROPERTY_TYPES}
        getLabel={(value) => t(`common:propertyType.${value}`)}
        value={propertyType.value}
        onChange={propertyType.onChange}
      />
      <OptionalChoiceField
        label={t('features.bedrooms')}
        choices={BEDROOM_COUNTS}
        getLabel={(count) => `${count}+`}
        value={minBedrooms.value}
        onChange={minBedrooms.onChange}
      />
      <View className="flex-row gap-3">
        {(['minPrice', 'maxPrice'] as const).map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`filters.${name}`)}
            placeholder={t('filters.any')}
            inputMode="decimal"
            className="flex-1"
          />
        ))}
      </View>
      <View className="mt-2 flex-row gap-3">
        <ActionButton
          variant="secondary"
          label={t('common:actions.clear')}
          onPress={() => onApply(EMPTY_FILTERS)}
        />
        <ActionButton label={submitLabel} onPress={handleSubmit(onApply)} className="flex-1" />
      </View>
    </>
  );
}
