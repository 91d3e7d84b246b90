import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLeadUpdate } from '../../hooks/leads/useLeadUpdate';
import { useToday } from '../../hooks/useCurrentTime';
import { needsFollowUp } from '../../utils/leads/followUps';
import type { Lead } from '../../utils/records';
import { ActionButton } from '../common/ActionButton';
import { FollowUpPill } from '../leads/FollowUpPill';

/** Renders nothing unless the follow-up of `lead` is due or overdue. */
export function DueFollowUpRow({ lead }: { lead: Lead }): ReactElement | null {
  const { t } = useTranslation('leads');
  const today = useToday();
  const updateLead = useLeadUpdate(lead.id);

  if (!lead.followUpOn || !needsFollowUp(lead, today)) return null;

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <FollowUpPill followUpOn={lead.followUpOn} today={today} />
      <ActionButton
        variant="secondary"
        size="small"
        icon="checkmark"
        label={t('followUp.markDone')}
        onPress={() => updateLead({ followUpOn: null })}
      />
    </View>
  );
}
