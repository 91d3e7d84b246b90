import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAgent } from '../../hooks/useRecords';
import type { LeadImportSample } from '../../services/api/generated';
import { formatPhone } from '../../utils/phone';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Section } from '../common/Section';

export function SampleLeadsSection({ leads }: { leads: LeadImportSample[] }): ReactElement {
  const { t } = useTranslation('transfer');
  const { countryCode } = useAgent();
  return (
    <Section title={t('import.samplesTitle')}>
      {leads.map(({ name, phone, email }) => (
        <View key={phone ?? email} accessible className="flex-row items-center gap-3">
          <Avatar name={name} size={44} />
          <View className="flex-1">
            <AppText variant="label" numberOfLines={1}>
              {name}
            </AppText>
            <AppText variant="small" color="muted" numberOfLines={1}>
              {phone ? formatPhone(phone, countryCode) : email}
            </AppText>
          </View>
        </View>
      ))}
    </Section>
  );
}
