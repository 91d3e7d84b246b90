import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { showErrorToast } from '../../services/toast';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

interface ContactButtonProps {
  icon: IconName;
  label: string;
  url: string;
}

export function ContactButton({ icon, label, url }: ContactButtonProps): ReactElement {
  const { t } = useTranslation('leads');
  const { linking } = useServices();

  function openContactUrl(): void {
    linking.openUrl(url).catch(() => showErrorToast(t('contact.noApp')));
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={openContactUrl}
      className="flex-1 items-center gap-1 rounded-2xl bg-primary-tint px-1 py-3 active:opacity-70">
      <Icon name={icon} size={24} color="primary" />
      <AppText variant="small" weight="bold" color="primary" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Pressable>
  );
}
