import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBudgetFormatter } from '../../hooks/leads/useBudgetFormatter';
import type { Lead } from '../../utils/records';
import { StatusPill } from '../common/StatusPill';

export function PreferenceSummary({ lead }: { lead: Lead }): ReactElement {
  const { t } = useTranslation(['leads', 'common']);
  const formatBudget = useBudgetFormatter();
  const labels = compact([
    lead.purchaseBudget && formatBudget('purchaseBudget', lead.purchaseBudget),
    lead.rentBudget && formatBudget('rentBudget', lead.rentBudget),
    ...lead.propertyTypes.map((propertyType) => t(`common:propertyType.${propertyType}`)),
    lead.minBedrooms && t('matching.minBedrooms', { bedrooms: lead.minBedrooms }),
    ...lead.neighbourhoods,
  ]);

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {labels.map((label, index) => (
        <StatusPill key={index} label={label} />
      ))}
    </View>
  );
}
