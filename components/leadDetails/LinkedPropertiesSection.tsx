import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeadUpdate } from '../../hooks/leads/useLeadUpdate';
import { usePropertiesByIds } from '../../hooks/useRecords';
import type { Lead, Property } from '../../utils/records';
import { MultiPickerSheet } from '../common/MultiPickerSheet';
import { RoundIconButton } from '../common/RoundIconButton';
import { Section } from '../common/Section';
import { SectionPlaceholder } from '../common/SectionPlaceholder';
import { CompactPropertyCard } from '../properties/CompactPropertyCard';
import { usePropertyPickerSource } from '../properties/usePropertyPickerSource';
import { CardCarousel } from './CardCarousel';

export function LinkedPropertiesSection({ lead }: { lead: Lead }): ReactElement {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const properties = usePropertiesByIds(lead.propertyIds);
  const pickerSource = usePropertyPickerSource();
  const updateLead = useLeadUpdate(lead.id);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function renderProperty({ item: property }: { item: Property }): ReactElement {
    return (
      <CompactPropertyCard
        property={property}
        onPress={() => navigation.navigate('PropertyDetails', { propertyId: property.id })}
      />
    );
  }

  const linkButton = (
    <RoundIconButton
      variant="tinted"
      icon="add"
      label={t('properties.link')}
      onPress={() => setIsPickerVisible(true)}
    />
  );

  return (
    <Section title={t('fields.properties')} action={linkButton}>
      {properties.length > 0 ? (
        <CardCarousel data={properties} renderItem={renderProperty} />
      ) : (
        <SectionPlaceholder icon="home-outline" message={t('properties.empty')} />
      )}
      <MultiPickerSheet
        {...pickerSource}
        title={t('fields.properties')}
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        selectedKeys={lead.propertyIds}
        onChange={(propertyIds) => updateLead({ propertyIds })}
      />
    </Section>
  );
}
