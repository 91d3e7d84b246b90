import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { usePropertyAccessibilityLabel } from '../../hooks/properties/usePropertyAccessibilityLabel';
import type { SetPropertyActive } from '../../hooks/properties/usePropertyActivation';
import type { Property } from '../../utils/records';
import { AppText } from '../common/AppText';
import { ToggleSwitch } from '../common/ToggleSwitch';
import { PendingMark } from '../sync/PendingMark';
import { PropertyPrices } from './PropertyPrices';
import { PropertyStatusPill } from './PropertyStatusPill';
import { PropertyThumbnail } from './PropertyThumbnail';

interface PortfolioRowProps {
  property: Property;
  onToggle: SetPropertyActive;
}

export const PortfolioRow = memo(function PortfolioRow({
  property,
  onToggle,
}: PortfolioRowProps): ReactElement {
  const { t } = useTranslation('portfolio');
  const navigation = useNavigation();
  const accessibilityLabel = usePropertyAccessibilityLabel(property);
  return (
    <View className="mx-6 mb-3 rounded-2xl border border-border bg-card">
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        onPress={() => navigation.navigate('PropertyDetails', { propertyId: property.id })}
        className="flex-row gap-3 p-3 active:opacity-70">
        <PropertyThumbnail property={property} size={88} />
        <View className="flex-1 gap-0.5">
          <AppText testID="property-title" variant="label" weight="bold" numberOfLines={2}>
            {property.title}
          </AppText>
          <PropertyPrices property={property} size="small" />
          <View className="mr-14 mt-auto flex-row items-center gap-2 pb-1 pt-2">
            <PropertyStatusPill status={property.status} />
            <PendingMark recordId={property.id} />
          </View>
        </View>
      </Pressable>
      <View className="absolute bottom-0 right-0 h-14 justify-center px-3">
        <ToggleSwitch
          label={t('activation.toggle', { title: property.title })}
          value={property.status === 'active'}
          onChange={(isActive) => onToggle(property, isActive)}
        />
      </View>
    </View>
  );
});
