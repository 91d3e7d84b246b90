import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeadRecords } from '../../hooks/useLeadRecords';
import type { Lead } from '../../utils/records';
import { sortVisitsByStart } from '../../utils/visitSchedule';
import { Section } from '../common/Section';
import { VisitListCard } from '../visits/VisitListCard';
import { ExpandableList } from '../common/ExpandableList';
import { SectionPlaceholder } from '../leads/SectionPlaceholder';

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
