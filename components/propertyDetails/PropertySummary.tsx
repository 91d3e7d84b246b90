import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAgent } from '../../hooks/useRecords';
import { formatFullAddress } from '../../utils/properties/addressFormat';
import type { Property } from '../../utils/records';
import { AppText } from '../common/AppText';
import { IconText } from '../common/IconText';
import { StatusPill } from '../common/StatusPill';
import { PropertyPrices } from '../properties/PropertyPrices';
import { PropertyStatusPill } from '../properties/PropertyStatusPill';
import { PendingMark } from '../sync/PendingMark';
import { FeatureTiles } from './FeatureTiles';

export function PropertySummary({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation();
  const { countryCode } = useAgent();
  return (
    <View className="gap-4">
      <View className="gap-2">
        <View className="flex-row flex-wrap items-center gap-2">
          <PropertyStatusPill status={property.status} />
          <StatusPill tone="neutral" label={t(`propertyType.${property.propertyType}`)} />
          <PendingMark recordId={property.id} />
        </View>
        <AppText variant="metric" role="heading">
          {property.title}
        </AppText>
        <IconText icon="location-outline" text={formatFullAddress(property.address, countryCode)} />
      </View>
      <View className="rounded-2xl bg-primary-tint p-4">
        {property.transaction && (
          <AppText variant="small" weight="semibold">
            {t(`transaction.${property.transaction}`)}
          </AppText>
        )}
        <PropertyPrices property={property} size="large" />
      </View>
      <FeatureTiles property={property} />
    </View>
  );
}
