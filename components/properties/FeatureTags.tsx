import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatLocale } from '../../hooks/useFormatLocale';
import { formatArea } from '../../utils/numberFormat';
import type { Property } from '../../utils/records';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

export function FeatureTags({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation('portfolio');
  const locale = useFormatLocale();
  const { bedrooms, bathrooms, areaM2 } = property;
  return (
    <View className="flex-row flex-wrap gap-2">
      {bedrooms > 0 && <FeatureTag icon="bed-outline" text={t('bedrooms', { count: bedrooms })} />}
      {bathrooms > 0 && (
        <FeatureTag icon="water-outline" text={t('bathrooms', { count: bathrooms })} />
      )}
      {areaM2 !== null && <FeatureTag icon="resize-outline" text={formatArea(areaM2, locale)} />}
    </View>
  );
}

function FeatureTag({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5 rounded-lg bg-subtle px-2.5 py-1.5">
      <Icon name={icon} size={16} color="muted" />
      <AppText variant="small" weight="semibold">
        {text}
      </AppText>
    </View>
  );
}
