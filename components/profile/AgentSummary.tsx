import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatPhone } from '../../utils/phone';
import type { Agent } from '../../utils/records';
import { AppText } from '../common/AppText';
import { PendingMark } from '../sync/PendingMark';

export function AgentSummary({ agent }: { agent: Agent }): ReactElement {
  const phone = agent.phone && formatPhone(agent.phone, agent.countryCode);
  const details = compact([phone, agent.licenceNumber]);

  return (
    <View className="items-center gap-1">
      <AppText variant="metric" role="heading" className="text-center">
        {agent.name}
      </AppText>
      <View className="flex-row flex-wrap justify-center gap-x-4">
        {details.map((text, index) => (
          <AppText
            key={index}
            variant="small"
            weight="semibold"
            color="muted"
            className="text-center">
            {text}
          </AppText>
        ))}
      </View>
      {agent.bio !== '' && (
        <AppText variant="small" color="muted" numberOfLines={2} className="text-center">
          {agent.bio}
        </AppText>
      )}
      <PendingMark recordId={agent.id} />
    </View>
  );
}
