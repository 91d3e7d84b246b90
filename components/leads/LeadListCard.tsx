import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LocalDay } from '../../utils/localDays';
import type { Lead } from '../../utils/records';
import { Card } from '../common/Card';
import { StatusPill } from '../common/StatusPill';
import { FollowUpPill } from './FollowUpPill';
import { LeadSummaryRow } from './LeadSummaryRow';

interface LeadListCardProps {
  lead: Lead;
  today: LocalDay;
  unreadCount?: number;
}

export const LeadListCard = memo(function LeadListCard({
  lead,
  today,
  unreadCount = 0,
}: LeadListCardProps): ReactElement {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const hasPills = unreadCount > 0 || lead.followUpOn !== null;

  return (
    <Card className="gap-3" onPress={() => navigation.navigate('LeadDetails', { leadId: lead.id })}>
      <LeadSummaryRow lead={lead} />
      {hasPills && (
        <View className="flex-row flex-wrap gap-2">
          {unreadCount > 0 && (
            <StatusPill
              label={t('unreadEnquiries', { count: unreadCount })}
              tone="primary"
              icon="mail-unread"
            />
          )}
          {lead.followUpOn && <FollowUpPill followUpOn={lead.followUpOn} today={today} />}
        </View>
      )}
    </Card>
  );
});
