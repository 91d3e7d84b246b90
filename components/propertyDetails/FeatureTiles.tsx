import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatLocale } from '../../hooks/useFormatLocale';
import { formatArea } from '../../utils/numberFormat';
import type { Property } from '../../utils/records';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

interface FeatureTileProps {
  icon: IconName;
  label: string;
  value: string | number;
}

export function FeatureTiles({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation('portfolio');
  const locale = useFormatLocale();
  const areaText = property.areaM2 === null ? '–' : formatArea(property.areaM2, locale);
  return (
    <View className="flex-row flex-wrap gap-3">
      <FeatureTile icon="resize-outline" label={t('features.area')} value={areaText} />
      <FeatureTile icon="bed-outline" label={t('features.bedrooms')} value={property.bedrooms} />
      <FeatureTile
        icon="water-outline"
        label={t('features.bathrooms')}
        value={property.bathrooms}
      />
      <FeatureTile icon="car-outline" label={t('features.parking')} value={property.parking} />
    </View>
  );
}

function FeatureTile({ icon, label, value }: FeatureTileProps): ReactElement {
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      className="min-w-[45%] grow gap-0.5 rounded-2xl border border-border bg-surface p-3">
      <View className="flex-row items-center gap-2">
        <Icon name={icon} color="primary" />
        <AppText variant="label" weight="bold" className="shrink">
          {value}
        </AppText>
      </View>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
    </View>
  );
}
