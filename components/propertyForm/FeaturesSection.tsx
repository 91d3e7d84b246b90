import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatLocale } from '../../hooks/useFormatLocale';
import { formatArea } from '../../utils/numberFormat';
import { parseArea } from '../../utils/numberInput';
import { FormTextField } from '../common/FormTextField';
import { NumberStepper } from '../common/NumberStepper';
import { Section } from '../common/Section';
import type { PropertySectionProps } from './sectionProps';

const COUNT_FIELD_NAMES = ['bedrooms', 'bathrooms', 'parking'] as const;

export function FeaturesSection({ control }: PropertySectionProps): ReactElement {
  const { t } = useTranslation('propertyForm');
  const locale = useFormatLocale();
  const area = parseArea(useWatch({ control, name: 'areaM2' }));

  return (
    <Section title={t('sections.features')}>
      <FormTextField
        control={control}
        name="areaM2"
        label={t('fields.areaM2')}
        isRequired
        keyboardType="decimal-pad"
        suffix="m²"
        hint={area === null ? undefined : t('fields.readAs', { amount: formatArea(area, locale) })}
      />
      {COUNT_FIELD_NAMES.map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <NumberStepper
              label={t(`fields.${name}`)}

              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      ))}
    </Section>
  );
}
