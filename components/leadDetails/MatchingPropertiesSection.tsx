import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMatchingProperties } from '../../hooks/leads/useMatchingProperties';
import { hasPreferences, type Match } from '../../utils/leads/matching';
import type { Lead } from '../../utils/records';
import { RoundIconButton } from '../common/RoundIconButton';
import { Section } from '../common/Section';
import { SectionPlaceholder } from '../common/SectionPlaceholder';
import { MatchReasons } from '../leads/MatchReasons';
import { CompactPropertyCard } from '../properties/CompactPropertyCard';
import { CardCarousel } from './CardCarousel';
import { PreferenceSummary } from './PreferenceSummary';

export function MatchingPropertiesSection({ lead }: { lead: Lead }): ReactElement {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const matches = useMatchingProperties(lead);

  function renderMatch({ item: match }: { item: Match }): ReactElement {
    return (
      <CompactPropertyCard
        property={match.property}
        onPress={() => navigation.navigate('PropertyDetails', { propertyId: match.property.id })}>
        <MatchReasons match={match} />
      </CompactPropertyCard>
    );
  }

  const editButton = (
    <RoundIconButton
      variant="tinted"
      icon="options-outline"
      label={t('matching.editPreferences')}
      onPress={() => navigation.navigate('LeadForm', { leadId: lead.id, initialFocus: 'budget' })}
    />
  );

  return (
    <Section title={t('matching.propertiesTitle')} action={editButton}>
      {hasPreferences(lead) && <PreferenceSummary lead={lead} />}
      {matches.length > 0 ? (
        <CardCarousel
          data={matches}
          keyExtractor={(match) => match.property.id}
          renderItem={renderMatch}
        />
      ) : (
        <SectionPlaceholder
          icon="search-outline"
          message={t(hasPreferences(lead) ? 'matching.noProperties' : 'matching.noPreferences')}
        />
      )}
    </Section>
  );
}
