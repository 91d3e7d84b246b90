import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Property } from '../../utils/records';
import { AppText } from '../common/AppText';
import { DeleteRecordButton } from '../common/DeleteRecordButton';
import { Section } from '../common/Section';
import { PhotoUploadNotice } from '../photos/PhotoUploadNotice';
import { DocumentsSection } from './DocumentsSection';
import { MatchingLeadsSection } from './MatchingLeadsSection';
import { PropertySummary } from './PropertySummary';
import { PublicPageSection } from './PublicPageSection';
import { StatsSection } from './StatsSection';
import { UnpublishedNotice } from './UnpublishedNotice';

export function PropertySections({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation('portfolio');
  const navigation = useNavigation();

  return (
    <View className="gap-6 p-6">
      <UnpublishedNotice property={property} />
      <PhotoUploadNotice propertyId={property.id} />
      <PropertySummary property={property} />
      {property.description !== '' && (
        <Section title={t('details.description')}>
          <AppText selectable>{property.description}</AppText>
        </Section>
      )}
      {property.status !== 'draft' && (
        <>
          <StatsSection propertyId={property.id} />
          <MatchingLeadsSection property={property} />
          <PublicPageSection property={property} />
          <DocumentsSection property={property} />
        </>
      )}
      <DeleteRecordButton
        recordType="property"
        recordId={property.id}
        label={t('deletion.action')}
        dialogTitle={t('deletion.title')}
        dialogMessage={t('deletion.message')}
        successMessage={t('deletion.done')}
        onLeave={navigation.goBack}
      />
    </View>
  );
}
