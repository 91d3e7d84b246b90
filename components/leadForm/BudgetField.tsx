import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useBudgetFormatter } from '../../hooks/leads/useBudgetFormatter';
import { useAgent } from '../../hooks/useRecords';
import type { BudgetName, LeadFormValues } from '../../utils/leads/leadFormSchema';
import { parsePrice } from '../../utils/numberInput';
import { FormTextField } from '../common/FormTextField';

interface BudgetFieldProps {
  control: Control<LeadFormValues>;
  name: BudgetName;
  autoFocus: boolean;
}

/** The hint shows how the typed amount was read. */
export function BudgetField({ control, name, autoFocus }: BudgetFieldProps): ReactElement {
  const { t } = useTranslation('leads');
  const { currency } = useAgent();
  const formatBudget = useBudgetFormatter();
  const budget = parsePrice(useWatch({ control, name }), currency);

  return (
    <FormTextField
      control={control}
      name={name}
      label={t(`fields.${name}`)}
      placeholder={t('form.noBudget')}
      hint={budget ? formatBudget(name, budget) : undefined}
      prefix={currency}
      inputMode="decimal"
      autoFocus={autoFocus}
    />
  );
}
