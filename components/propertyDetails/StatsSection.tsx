import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePropertyStats } from '../../hooks/properties/usePropertyStats';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { LoadingSkeleton } from '../common/LoadingSkeleton';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { SkeletonBlock } from '../common/SkeletonBlock';
import { DailyStatsChart } from './DailyStatsChart';
import { DailyStatsLegend } from './DailyStatsLegend';
import { METRICS } from './metrics';
import { MetricTile } from './MetricTile';

export function StatsSection({ propertyId }: { propertyId: string }): ReactElement {
  const { t } = useTranslation(['portfolio', 'common']);
  const { value: stats, isLoading, errorMessage, refresh } = usePropertyStats(propertyId);
  const periodLabel = (
    <AppText variant="small" color="muted">
      {t('stats.allTime')}
    </AppText>
  );

  return (
    <Section title={t('stats.title')} action={stats && periodLabel}>
      {isLoading && (
        <LoadingSkeleton className="gap-4">
          <SkeletonBlock className="h-24 rounded-2xl" />
          <SkeletonBlock className="h-64 rounded-2xl" />
        </LoadingSkeleton>
      )}
      {stats && (
        <>
          <View className="flex-row gap-3">
            {METRICS.map((metric) => (
              <MetricTile key={metric.name} metric={metric} total={stats.totals[metric.name]} />
            ))}
          </View>
          <Card className="gap-3">
            <AppText variant="label" weight="bold">
              {t('stats.lastThirtyDays')}
            </AppText>
            <DailyStatsChart days={stats.daily} />
            <DailyStatsLegend days={stats.daily} />
          </Card>
        </>
      )}
      {errorMessage !== null && (
        <Notice
          tone="warning"
          message={stats ? t('stats.outdated') : errorMessage}
          action={{ label: t('common:actions.retry'), onPress: refresh }}
        />
      )}
    </Section>
  );
}
