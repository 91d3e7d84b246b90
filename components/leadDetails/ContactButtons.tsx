import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { buildCallUrl, buildEmailUrl, buildWhatsAppUrl } from '../../utils/contactLinks';
import type { Lead } from '../../utils/records';
import { ContactButton } from './ContactButton';

export function ContactButtons({ phone, email }: Pick<Lead, 'phone' | 'email'>): ReactElement {
  const { t } = useTranslation('leads');
  return (
    <View className="flex-row gap-2">
      {phone && (
        <ContactButton icon="call-outline" label={t('contact.call')} url={buildCallUrl(phone)} />
      )}
      {phone && (
        <ContactButton
          icon="logo-whatsapp"
          label={t('contact.whatsApp')}
          url={buildWhatsAppUrl(phone)}
        />
      )}
      {email && (
        <ContactButton icon="mail-outline" label={t('contact.email')} url={buildEmailUrl(email)} />
      )}
    </View>
  );
}
