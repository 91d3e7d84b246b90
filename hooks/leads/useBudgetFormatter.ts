import { useTranslation } from 'react-i18next';

import type { BudgetName } from '../../utils/leads/leadFormSchema';
import { formatMoney } from '../../utils/numberFormat';
import { useFormatLocale } from '../useFormatLocale';
import { useAgent } from '../useRecords';

/** Returns a function that words a budget in the agent's currency: "Up to $2,500/month". */
export function useBudgetFormatter(): (name: BudgetName, budget: number) => string {
  const { t } = useTranslation('leads');
  const { currency } = useAgent();
  const locale = useFormatLocale();
  return (name, budget) => t(`matching.${name}`, { amount: formatMoney(budget, currency, locale) });
}
