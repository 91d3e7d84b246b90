import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatLocale } from '../../hooks/useFormatLocale';
import { formatMoney } from '../../utils/numberFormat';
import { parsePrice } from '../../utils/numberInput';
import { TRANSACTIONS } from '../../utils/properties/propertyFormSchema';
import { ChipSelectField } from '../common/ChipSelectField';
import { FormTextField } from '../common/FormTextField';
import { Section } from '../common/Section';
import { CurrencyField } from '../profile/CurrencyField';
import type { PropertySectionProps } from './sectionProps';

export function PriceSection({ control }: PropertySectionProps): ReactElement {
  const { t } = useTranslation(['propertyForm', 'common']);
  const { field: transaction, fieldState } = useController({ control, name: 'transaction' });
  const { field: currency } = useController({ control, name: 'currency' });

  return (
    <Section title={t('sections.price')}>
      <ChipSelectField
        label={t('fields.transaction')}
        isRequired
        options={TRANSACTIONS.map((value) => ({ value, label: t(`common:transaction.${value}`) }))}
        value={transaction.value}
        onChange={transaction.onChange}
        error={fieldState.error?.message}
      />
      {transaction.value !== 'rent' && <PriceField control={control} name="salePrice" />}
      {transaction.value !== 'sale' && <PriceField control={control} name="rentPrice" />}
      <CurrencyField
        label={t('fields.currency')}
        value={currency.value}
        onChange={currency.onChange}
      />
    </Section>
  );
}

interface PriceFieldProps extends PropertySectionProps {
  name: 'salePrice' | 'rentPrice';
}

function PriceField({ control, name }: PriceFieldProps): ReactElement {
  const { t } = useTranslation('propertyForm');
  const locale = useFormatLocale();
  const [text, currency] = useWatch({ control, name: [name, 'currency'] });
  const price = parsePrice(text, currency);

  return (
    <FormTextField
      control={control}
      name={name}
      label={t(`fields.${name}`)}
      isRequired
      keyboardType="decimal-pad"
      prefix={currency}
      suffix={name === 'rentPrice' ? t('fields.perMonth') : undefined}
      hint={
        price === null
          ? undefined
          : t('fields.readAs', { amount: formatMoney(price, currency, locale) })
      }
    />
  );
}
