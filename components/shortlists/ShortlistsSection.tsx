import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeadRecords } from '../../hooks/useLeadRecords';
import { sortNewestFirst } from '../../utils/recordOrder';
import type { Lead } from '../../utils/records';
import { Section } from '../common/Section';
import { ExpandableList } from '../common/ExpandableList';
import { SectionPlaceholder } from '../leads/SectionPlaceholder';
import { ShortlistCard } from './ShortlistCard';

export function ShortlistsSection({ lead }: { lead: Lead }): ReactElement {
  const { t } = useTranslation('shortlists');
  const shortlists = useLeadRecords('shortlist', lead.id);

  return (
    <Section title={t('title')}>
      {shortlists.length > 0 ? (
        <ExpandableList
          items={sortNewestFirst(shortlists)}
          renderItem={(shortlist) => (
            <ShortlistCard key={shortlist.id} shortlist={shortlist} lead={lead} />
          )}
        />
      ) : (
        <SectionPlaceholder icon="paper-plane-outline" message={t('empty')} />
      )}
    </Section>
  );
}
