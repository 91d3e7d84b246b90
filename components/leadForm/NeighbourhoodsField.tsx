import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecords } from '../../hooks/useRecords';
import type { LeadFormValues } from '../../utils/leads/leadFormSchema';
import { suggestNeighbourhoods } from '../../utils/leads/neighbourhoods';
import { ChipRow } from '../common/ChipRow';
import { FilterChip } from '../common/FilterChip';
import { TextField } from '../common/TextField';

export function NeighbourhoodsField({
  control,
}: {
  control: Control<LeadFormValues>;
}): ReactElement {
  const { t } = useTranslation('leads');
  const { field, fieldState } = useController({ control, name: 'neighbourhoods' });
  const { ref, value, onChange, onBlur } = field;
  const suggestions = suggestNeighbourhoods(value, useRecords('property'));

  return (
    <View className="gap-2">
      <TextField
        ref={ref}
        label={t('fields.neighbourhoods')}
        hint={t('form.neighbourhoodsHint')}
        error={fieldState.error?.message}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <ChipRow className="-mx-6">
          {suggestions.map(({ name, completedText }) => (
            <FilterChip
              key={name}
              icon="add"
              label={name}
              accessibilityLabel={t('form.addNeighbourhood', { neighbourhood: name })}
              isSelected={false}
              onPress={() => onChange(completedText)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
