import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAgent, useRecords } from '../../hooks/useRecords';
import { findMatchingLeads, type Match } from '../../utils/leads/matching';
import type { Property } from '../../utils/records';
import { Card } from '../common/Card';
import { ExpandableList } from '../common/ExpandableList';
import { Section } from '../common/Section';
import { SectionPlaceholder } from '../common/SectionPlaceholder';
import { LeadSummaryRow } from '../leads/LeadSummaryRow';
import { MatchReasons } from '../leads/MatchReasons';

export function MatchingLeadsSection({ property }: { property: Property }): ReactElement | null {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const { currency } = useAgent();
  const leads = useRecords('lead');
  const matches = useMemo(
    () => findMatchingLeads(property, leads, currency),
    [property, leads, currency]
  );

  function renderMatch(match: Match): ReactElement {
    return (
      <Card
        key={match.lead.id}
        className="gap-3"
        onPress={() => navigation.navigate('LeadDetails', { leadId: match.lead.id })}>
        <LeadSummaryRow lead={match.lead} />
        <MatchReasons match={match} />
      </Card>
    );
  }

  if (property.status !== 'active') return null;

  return (
    <Section title={t('matching.leadsTitle')}>
      {matches.length > 0 ? (
        <ExpandableList items={matches} renderItem={renderMatch} />
      ) : (
        <SectionPlaceholder icon="people-outline" message={t('matching.noLeads')} />
      )}
    </Section>
  );
}
