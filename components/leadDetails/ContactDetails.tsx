import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAgent } from '../../hooks/useRecords';
import { formatPhone } from '../../utils/phone';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

interface ContactDetailsProps {
  name?: string;
  phone?: string | null;
  email?: string | null;
}

/** One selectable line for each detail that is present. The parent sets the gap between lines. */
export function ContactDetails({ name, phone, email }: ContactDetailsProps): ReactElement {
  const { countryCode } = useAgent();
  return (
    <>
      {name && <DetailLine icon="person-outline" text={name} />}
      {phone && <DetailLine icon="call-outline" text={formatPhone(phone, countryCode)} />}
      {email && <DetailLine icon="mail-outline" text={email} />}
    </>
  );
}

function DetailLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Icon name={icon} size={18} color="muted" />
      <AppText selectable weight="medium" className="min-w-0 flex-1">
        {text}
      </AppText>
    </View>
  );
}
