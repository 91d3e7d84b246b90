import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlan } from '../../hooks/account/usePlan';
import { useFormatLocale } from '../../hooks/useFormatLocale';
import { useAgent, useRecords } from '../../hooks/useRecords';
import { formatLocalDate } from '../../utils/dateFormat';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconBadge } from '../common/IconBadge';
import { ProgressMeter } from '../common/ProgressMeter';

/** The plan in force, and how much of its limits the agent uses. */
export function TierCard(): ReactElement {
  const { t } = useTranslation('plan');
  const locale = useFormatLocale();
  const { planExpiresAt } = useAgent();
  const { tier, limits, propertyCount } = usePlan();
  const properties = useRecords('property');
  const highestPhotoCount = Math.max(0, ...properties.map(({ photos }) => photos.length));
  const isPremium = tier === 'premium';

  return (
    <Card variant="raised" className="gap-4">
      <View className="flex-row items-center gap-3">
        <IconBadge icon={isPremium ? 'diamond-outline' : 'leaf-outline'} />
        <View className="flex-1">
          <AppText variant="title" role="heading">
            {t(`tierTitle.${tier}`)}
          </AppText>
          <AppText variant="small" color="muted">
            {isPremium && planExpiresAt
              ? t('activeUntil', { date: formatLocalDate(new Date(planExpiresAt), 'date', locale) })
              : t('currentPlan')}
          </AppText>
        </View>
      </View>
      {limits && (
        <>
          <UsageBar
            label={t('usage.properties')}
            used={propertyCount}
            limit={limits.maxProperties}
          />
          <UsageBar
            label={t('usage.photos')}
            used={highestPhotoCount}
            limit={limits.maxPhotosPerProperty}
          />
        </>
      )}
    </Card>
  );
}

interface UsageBarProps {
  label: string;
  used: number;
  limit: number;
}

function UsageBar({ label, used, limit }: UsageBarProps): ReactElement {
  const { t } = useTranslation('plan');
  const color = used >= limit ? 'warning' : 'primary';
  return (
    <View className="gap-2">
      <View className="flex-row justify-between gap-3">
        <AppText variant="small" weight="semibold" className="flex-1">
          {label}
        </AppText>
        <AppText variant="small" weight="bold" color={color}>
          {t('usage.amount', { used, limit })}
        </AppText>
      </View>
      <ProgressMeter label={label} fraction={used / limit} color={color} />
    </View>
  );
}
