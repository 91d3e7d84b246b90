import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatPhone } from '../../utils/phone';
import type { Agent } from '../../utils/records';
import { AppText } from '../common/AppText';
import { PendingMark } from '../sync/PendingMark';

export function AgentSummary({ agent }: { agent: Agent }): ReactElement {
  const phone = agent.phone && formatPhone(agent.phone, agent.countryCode);
  const details = [phone, agent.licenceNumber].filter(Boolean).join(' · ');

  return (
    <View className="items-center gap-1">
      <AppText variant="metric" role="heading" className="text-center">
        {agent.name}
      </AppText>
      {details !== '' && (
        <AppText variant="small" weight="semibold" color="muted" className="text-center">
          {details}
        </AppText>
      )}
      {agent.bio !== '' && (
        <AppText variant="small" color="muted" numberOfLines={2} className="text-center">
          {agent.bio}
        </AppText>
      )}
      <PendingMark recordId={agent.id} />
    </View>
  );
}
