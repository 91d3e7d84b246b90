import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Match, MatchReason } from '../../utils/leads/matching';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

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
    <View className="flex-row flex-wrap gap-x-3 gap-y-1">
      {match.reasons.map((reason) => (
        <ReasonLabel key={reason} text={labels[reason]} color="success" />
      ))}
      {match.hasUncomparedBudget && (
        <ReasonLabel text={t('matching.reasons.uncomparedBudget', { currency })} color="warning" />
      )}
    </View>
  );
}

function ReasonLabel({
  text,
  color,
}: {
  text: string;
  color: 'success' | 'warning';
}): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon
        name={color === 'success' ? 'checkmark-circle' : 'alert-circle'}
        size={14}
        color={color}
      />
      <AppText variant="caption" weight="semibold" color={color} className="shrink">
        {text}
      </AppText>
    </View>
  );
}
