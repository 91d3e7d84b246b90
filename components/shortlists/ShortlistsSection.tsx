import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeadRecords } from '../../hooks/leads/useLeadRecords';
import { sortNewestFirst } from '../../utils/recordOrder';
import type { Lead } from '../../utils/records';
import { ExpandableList } from '../common/ExpandableList';
import { Section } from '../common/Section';
import { ShortlistCard } from './ShortlistCard';

export function ShortlistsSection({ lead }: { lead: Lead }): ReactElement | null {
  const { t } = useTranslation('shortlists');
  const shortlists = useLeadRecords('shortlist', lead.id);

  if (shortlists.length === 0) return null;

  return (
    <Section title={t('title')}>
      <ExpandableList
        items={sortNewestFirst(shortlists)}
        renderItem={(shortlist) => (
          <ShortlistCard key={shortlist.id} shortlist={shortlist} lead={lead} />
        )}
      />
    </Section>
  );
}
