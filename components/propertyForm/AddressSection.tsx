import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Address } from '../../utils/records';
import { FieldPair } from '../common/FieldPair';
import { FormTextField } from '../common/FormTextField';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';
import type { TextFieldProps } from '../common/TextField';
import type { PropertySectionProps } from './sectionProps';

/** House numbers and postal codes contain letters in many countries. */
const CODE_INPUT_PROPS = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'characters',
} as const;

export function AddressSection({ control }: PropertySectionProps): ReactElement {
  const { t } = useTranslation('propertyForm');
  const { field: showFullAddress } = useController({ control, name: 'showFullAddress' });

  return (
    <Section title={t('sections.address')}>
      <AddressField control={control} part="street" textContentType="streetAddressLine1" />
      <FieldPair>
        <AddressField control={control} part="number" {...CODE_INPUT_PROPS} />
        <AddressField
          control={control}
          part="postalCode"
          autoComplete="postal-code"
          {...CODE_INPUT_PROPS}
        />
      </FieldPair>
      <AddressField control={control} part="neighbourhood" textContentType="sublocality" />
      <FieldPair>
        <AddressField
          control={control}
          part="city"
          isRequired
          textContentType="addressCity"
          autoComplete="postal-address-locality"
        />
        <AddressField
          control={control}
          part="state"
          textContentType="addressState"
          autoComplete="postal-address-region"
        />
      </FieldPair>
      <SwitchRow
        label={t('fields.showFullAddress')}
        description={
          showFullAddress.value ? t('fields.fullAddressShown') : t('fields.fullAddressHidden')
        }
        value={showFullAddress.value}
        onChange={showFullAddress.onChange}
      />
    </Section>
  );
}

interface AddressFieldProps extends PropertySectionProps, Omit<TextFieldProps, 'label'> {
  part: keyof Address;
}

function AddressField({ part, ...fieldProps }: AddressFieldProps): ReactElement {
  const { t } = useTranslation('propertyForm');
  return (
    <FormTextField
      name={`address.${part}`}
      label={t(`fields.${part}`)}
      autoCapitalize="words"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
