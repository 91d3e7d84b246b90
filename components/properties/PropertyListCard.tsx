import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { SHADOWS } from '../../constants/theme';
import { usePropertyAccessibilityLabel } from '../../hooks/properties/usePropertyAccessibilityLabel';
import { formatLocation } from '../../utils/properties/addressFormat';
import type { Property } from '../../utils/records';
import { AppText } from '../common/AppText';
import { IconText } from '../common/IconText';
import { RoundIconButton } from '../common/RoundIconButton';
import { PendingMark } from '../sync/PendingMark';
import { FeatureTags } from './FeatureTags';
import { PropertyImage } from './PropertyImage';
import { PropertyPrices } from './PropertyPrices';
import { TransactionBadge } from './TransactionBadge';

interface PropertyListCardProps {
  property: Property;
  onShare: (property: Property) => void;
}

export const PropertyListCard = memo(function PropertyListCard({
  property,
  onShare,
}: PropertyListCardProps): ReactElement {
  const { t } = useTranslation('portfolio');
  const navigation = useNavigation();
  const accessibilityLabel = usePropertyAccessibilityLabel(property);

  // Share is a sibling of the card, because screen readers cannot reach a button inside a button.
  return (
    <View className="mx-6 mb-4">
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        onPress={() => navigation.navigate('PropertyDetails', { propertyId: property.id })}
        style={SHADOWS.card}
        className="overflow-hidden rounded-3xl bg-card active:opacity-80">
        <PropertyImage photo={property.photos[0]} variantWidth={960} className="h-56" />
        <View className="gap-3 p-5">
          <View className="gap-1">
            <View className="flex-row items-center gap-2">
              <AppText testID="property-title" variant="title" numberOfLines={2} className="flex-1">
                {property.title}
              </AppText>
              <PendingMark recordId={property.id} />
            </View>
            <IconText
              icon="location-outline"
              text={formatLocation(property.address)}
              numberOfLines={1}
            />
          </View>
          <PropertyPrices property={property} size="large" />
          <FeatureTags property={property} />
        </View>
        <TransactionBadge transaction={property.transaction} />
      </Pressable>
      <RoundIconButton
        variant="raised"
        icon="share-social-outline"
        label={t('shareProperty', { title: property.title })}
        onPress={() => onShare(property)}
        className="absolute right-3 top-3"
      />
    </View>
  );
});
