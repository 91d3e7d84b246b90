import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePropertyCreation } from '../../hooks/properties/usePropertyCreation';
import { useIsFirstSyncPending, useRecord } from '../../hooks/useRecords';
import type { VisitFormControl } from '../../hooks/visits/useVisitForm';
import { Notice } from '../common/Notice';
import { PickerField } from '../common/PickerField';
import { usePropertyPickerSource } from '../properties/usePropertyPickerSource';

interface VisitPropertyFieldProps {
  control: VisitFormControl;
  /** The title of the visit's property, if that property has been deleted. */
  deletedTitle: string | null;
}

export function VisitPropertyField({
  control,
  deletedTitle,
}: VisitPropertyFieldProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { field, fieldState } = useController({ control, name: 'propertyId' });
  const selectedProperty = useRecord('property', field.value);
  const pickerSource = usePropertyPickerSource();
  const addProperty = usePropertyCreation();
  const isFirstSyncPending = useIsFirstSyncPending();

  return (
    <>
      <PickerField
        {...pickerSource}
        label={t('form.property')}
        placeholder={deletedTitle ?? t('form.propertyPlaceholder')}
        icon="home-outline"
        isRequired
        hint={deletedTitle && !selectedProperty ? t('form.propertyDeleted') : undefined}
        error={fieldState.error?.message}
        selectedKey={field.value}
        onSelect={(property) => field.onChange(property.id)}
      />
      {pickerSource.items.length === 0 && !isFirstSyncPending && (
        <Notice
          message={t('form.noProperties')}
          action={{ label: t('form.addProperty'), onPress: addProperty }}
        />
      )}
    </>
  );
}
