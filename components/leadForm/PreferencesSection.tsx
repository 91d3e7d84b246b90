import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BUDGET_NAMES,
  LEAD_INTERESTS,
  type LeadFormValues,
} from '../../utils/leads/leadFormSchema';
import { PROPERTY_TYPES } from '../../utils/properties/propertyFormSchema';
import { ChipMultiSelectField } from '../common/ChipMultiSelectField';
import { ChipSelectField } from '../common/ChipSelectField';
import { NumberStepper } from '../common/NumberStepper';
import { Section } from '../common/Section';
import { BudgetField } from './BudgetField';
import { LinkedPropertiesField } from './LinkedPropertiesField';
import { NeighbourhoodsField } from './NeighbourhoodsField';

interface PreferencesSectionProps {
  control: Control<LeadFormValues>;
  shouldFocusBudget: boolean;
}

export function PreferencesSection({
  control,
  shouldFocusBudget,
}: PreferencesSectionProps): ReactElement {
  const { t } = useTranslation(['leads', 'common']);
  const { field: interest } = useController({ control, name: 'interest' });
  const { field: propertyTypes } = useController({ control, name: 'propertyTypes' });
  const { field: minBedrooms } = useController({ control, name: 'minBedrooms' });

  return (
    <Section title={t('form.preferencesSection')}>
      <ChipSelectField
        label={t('fields.interest')}
        options={LEAD_INTERESTS.map((value) => ({ value, label: t(`common:interest.${value}`) }))}
        value={interest.value}
        onChange={interest.onChange}
      />
      <LinkedPropertiesField control={control} />
      {BUDGET_NAMES[interest.value].map((name, index) => (
        <BudgetField
          key={name}
          control={control}
          name={name}
          autoFocus={shouldFocusBudget && index === 0}
        />
      ))}
      <ChipMultiSelectField
        label={t('fields.propertyTypes')}
        options={PROPERTY_TYPES.map((value) => ({
          value,
          label: t(`common:propertyType.${value}`),
        }))}
        values={propertyTypes.value}
        onChange={propertyTypes.onChange}
      />
      <NumberStepper
        label={t('fields.minBedrooms')}
        value={minBedrooms.value}
        onChange={minBedrooms.onChange}
      />
      <NeighbourhoodsField control={control} />
    </Section>
  );
}
