import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeadRecords } from '../../hooks/leads/useLeadRecords';
import type { Lead } from '../../utils/records';
import { sortVisitsByStart } from '../../utils/visits/visitSchedule';
import { ExpandableList } from '../common/ExpandableList';
import { Section } from '../common/Section';
import { SectionPlaceholder } from '../common/SectionPlaceholder';
import { VisitListCard } from '../visits/VisitListCard';

export function LeadVisitsSection({ lead }: { lead: Lead }): ReactElement {
  const { t } = useTranslation('leads');
  const visits = useLeadRecords('visit', lead.id);

  return (
    <Section title={t('visits.title')}>
      {visits.length > 0 ? (
        <ExpandableList
          items={sortVisitsByStart(visits).reverse()}
          renderItem={(visit) => <VisitListCard key={visit.id} visit={visit} />}
        />
      ) : (
        <SectionPlaceholder icon="calendar-outline" message={t('visits.empty')} />
      )}
    </Section>
  );
}
