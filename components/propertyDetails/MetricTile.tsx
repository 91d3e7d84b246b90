import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatLocale } from '../../hooks/useFormatLocale';
import { formatNumber } from '../../utils/numberFormat';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import type { Metric } from './metrics';

export function MetricTile({ metric, total }: { metric: Metric; total: number }): ReactElement {
  const { t } = useTranslation('portfolio');
  const label = t(`stats.${metric.name}`);
  const totalText = formatNumber(total, useFormatLocale());
  return (
    <View
      accessible
      aria-label={t('stats.total', { label, total: totalText })}
      className="flex-1 items-center rounded-2xl border border-border bg-surface px-1 py-3">
      <Icon name={metric.icon} color={metric.color} />
      <AppText variant="metric" numberOfLines={1} adjustsFontSizeToFit>
        {totalText}
      </AppText>
      <AppText variant="caption" color="muted" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </View>
  );
}
