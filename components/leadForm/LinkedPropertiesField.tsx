import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePropertiesByIds } from '../../hooks/useRecords';
import type { LeadFormValues } from '../../utils/leads/leadFormSchema';
import { MultiPickerSheet } from '../common/MultiPickerSheet';
import { SelectField } from '../common/SelectField';
import { usePropertyPickerSource } from '../properties/usePropertyPickerSource';

export function LinkedPropertiesField({
  control,
}: {
  control: Control<LeadFormValues>;
}): ReactElement {
  const { t } = useTranslation('leads');
  const { field } = useController({ control, name: 'propertyIds' });
  const titles = usePropertiesByIds(field.value).map((property) => property.title);
  const pickerSource = usePropertyPickerSource();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const summary =
    titles.length > 1 ? t('properties.linkedCount', { linkedCount: titles.length }) : titles[0];

  return (
    <>
      <SelectField
        label={t('fields.properties')}
        icon="home-outline"
        placeholder={t('properties.link')}
        valueText={summary ?? null}
        onPress={() => setIsPickerVisible(true)}
      />
      <MultiPickerSheet
        {...pickerSource}
        title={t('fields.properties')}
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        selectedKeys={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
