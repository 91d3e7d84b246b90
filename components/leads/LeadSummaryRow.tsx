import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAgent } from '../../hooks/useRecords';
import { formatPhone } from '../../utils/phone';
import type { Lead } from '../../utils/records';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { PendingMark } from '../sync/PendingMark';
import { LeadStatusPill } from './LeadStatusPill';

export function LeadSummaryRow({ lead }: { lead: Lead }): ReactElement {
  const { t } = useTranslation();
  const { countryCode } = useAgent();
  const contact = lead.phone ? formatPhone(lead.phone, countryCode) : lead.email;

  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={lead.name} size={44} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
          <AppText weight="bold" numberOfLines={2} className="shrink" testID="lead-name">
            {lead.name}
          </AppText>
          <LeadStatusPill status={lead.status} />
        </View>
        <View className="flex-row items-center gap-2">
          <AppText variant="small" color="muted" numberOfLines={1} className="flex-1">
            {`${contact} · ${t(`interest.${lead.interest}`)}`}
          </AppText>
          <PendingMark recordId={lead.id} />
        </View>
      </View>
    </View>
  );
}
