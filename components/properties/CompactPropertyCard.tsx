import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { formatLocation } from '../../utils/properties/addressFormat';
import type { Property } from '../../utils/records';
import { AppText } from '../common/AppText';
import { IconText } from '../common/IconText';
import { PropertyImage } from './PropertyImage';
import { PropertyPrices } from './PropertyPrices';
import { PropertyStatusPill } from './PropertyStatusPill';

interface CompactPropertyCardProps {
  property: Property;
  onPress: () => void;
  /** Details, below the price. */
  children?: ReactNode;
}

export function CompactPropertyCard({
  property,
  onPress,
  children,
}: CompactPropertyCardProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="w-[200px] grow overflow-hidden rounded-2xl border border-border bg-card active:opacity-70">
      <PropertyImage photo={property.photos[0]} variantWidth={480} className="h-32" />
      <View className="gap-1 p-3">
        <AppText variant="small" weight="bold" numberOfLines={2}>
          {property.title}
        </AppText>
        <IconText
          icon="location-outline"
          text={formatLocation(property.address)}
          numberOfLines={1}
        />
        <PropertyPrices property={property} size="small" />
        {property.status !== 'active' && <PropertyStatusPill status={property.status} />}
        {children}
      </View>
    </Pressable>
  );
}
