import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { RoundIconButton } from '../../components/common/RoundIconButton';
import { SyncRefreshControl } from '../../components/common/SyncRefreshControl';
import { PhotoCarousel } from '../../components/propertyDetails/PhotoCarousel';
import { PropertyActionBar } from '../../components/propertyDetails/PropertyActionBar';
import { PropertySections } from '../../components/propertyDetails/PropertySections';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';

export function PropertyDetailsScreen({
  navigation,
  route,
}: ScreenProps<'PropertyDetails'>): ReactElement {
  const { t } = useTranslation(['portfolio', 'common']);
  const insets = useSafeAreaInsets();
  const property = useRecord('property', route.params.propertyId);

  if (!property) {
    return (
      <MissingRecordScreen headerTitle={t('details.title')} title={t('details.missingTitle')} />
    );
  }
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="flex-1">
        <RoundIconButton
          variant="raised"
          icon="arrow-back"
          label={t('common:actions.back')}
          onPress={navigation.goBack}
          className="absolute left-4 top-3 z-10"
        />
        <ScrollView refreshControl={<SyncRefreshControl />}>
          <PhotoCarousel photos={property.photos} />
          <PropertySections property={property} />
        </ScrollView>
      </View>
      <PropertyActionBar property={property} />
    </View>
  );
}
