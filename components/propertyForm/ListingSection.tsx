import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  MAX_DESCRIPTION_LENGTH,
  MAX_TITLE_LENGTH,
  PROPERTY_TYPES,
} from '../../utils/properties/propertyFormSchema';
import { ChipSelectField } from '../common/ChipSelectField';
import { FormTextField } from '../common/FormTextField';
import { Section } from '../common/Section';
import type { PropertySectionProps } from './sectionProps';

export function ListingSection({ control }: PropertySectionProps): ReactElement {
  const { t } = useTranslation(['propertyForm', 'common']);
  const { field: propertyType } = useController({ control, name: 'propertyType' });
  const typeOptions = PROPERTY_TYPES.map((value) => ({
    value,
    label: t(`common:propertyType.${value}`),
  }));

  return (
    <Section title={t('sections.listing')}>
      <FormTextField
        control={control}
        name="title"
        label={t('fields.title')}
        placeholder={t('fields.titlePlaceholder')}
        isRequired
        characterLimit={MAX_TITLE_LENGTH}
      />
      <ChipSelectField
        label={t('fields.propertyType')}
        options={typeOptions}
        value={propertyType.value}
        onChange={propertyType.onChange}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('fields.description')}
        placeholder={t('fields.descriptionPlaceholder')}
        multiline
        characterLimit={MAX_DESCRIPTION_LENGTH}
      />
    </Section>
  );
}
