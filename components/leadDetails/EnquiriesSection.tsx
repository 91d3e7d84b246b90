import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeadRecords } from '../../hooks/leads/useLeadRecords';
import { sortNewestFirst } from '../../utils/recordOrder';
import type { Lead } from '../../utils/records';
import { ExpandableList } from '../common/ExpandableList';
import { Section } from '../common/Section';
import { EnquiryCard } from './EnquiryCard';

export function EnquiriesSection({ lead }: { lead: Lead }): ReactElement | null {
  const { t } = useTranslation('leads');
  const enquiries = useLeadRecords('enquiry', lead.id);

  if (enquiries.length === 0) return null;

  return (
    <Section title={t('enquiries.title')}>
      <ExpandableList
        items={sortNewestFirst(enquiries)}
        renderItem={(enquiry) => <EnquiryCard key={enquiry.id} enquiry={enquiry} lead={lead} />}
      />
    </Section>
  );
}
