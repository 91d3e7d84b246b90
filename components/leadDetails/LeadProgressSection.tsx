import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeadUpdate } from '../../hooks/leads/useLeadUpdate';
import type { Lead } from '../../utils/records';
import { Section } from '../common/Section';
import { FollowUpField } from '../leads/FollowUpField';
import { LeadStatusField } from '../leads/LeadStatusField';

export function LeadProgressSection({ lead }: { lead: Lead }): ReactElement {
  const { t } = useTranslation('leads');
  const updateLead = useLeadUpdate(lead.id);

  return (
    <Section title={t('form.progressSection')}>
      <LeadStatusField value={lead.status} onChange={(status) => updateLead({ status })} />
      <FollowUpField
        value={lead.followUpOn}
        onChange={(followUpOn) => updateLead({ followUpOn })}
      />
    </Section>
  );
}
