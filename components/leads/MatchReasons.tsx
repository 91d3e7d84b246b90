import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Match, MatchReason } from '../../utils/matching';
import { StatusPill } from '../common/StatusPill';

export function MatchReasons({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation(['leads', 'common']);
  const { address, bedrooms, currency, propertyType } = match.property;
  const labels: Record<MatchReason, string> = {
    purchaseBudget: t('matching.reasons.purchaseBudget'),
    rentBudget: t('matching.reasons.rentBudget'),
    neighbourhood: t('matching.reasons.neighbourhood', { neighbourhood: address.neighbourhood }),
    propertyType: t(`common:propertyType.${propertyType}`),
    bedrooms: t('matching.reasons.bedrooms', { count: bedrooms }),
  };

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {match.reasons.map((reason) => (
        <StatusPill
          key={reason}
          label={labels[reason]}
          tone="success"
          icon="checkmark"
          className="max-w-full"
        />
      ))}
      {match.hasUncomparedBudget && (
        <StatusPill
          label={t('matching.reasons.uncomparedBudget', { currency })}
          tone="warning"
          className="max-w-full"
        />
      )}
    </View>
  );
}
