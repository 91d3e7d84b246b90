import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { useReminderSettings } from '../../hooks/visits/useReminderSettings';
import { showFailureToast } from '../../services/toast';
import { MenuCard } from '../common/MenuCard';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';

export function ReminderSettingsSection(): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const { linking } = useServices();
  const { isEnabled, isPermissionRefused, setEnabled } = useReminderSettings();

  return (
    <Section title={t('title')}>
      <MenuCard>
        <SwitchRow
          label={t('switchLabel')}
          description={t('switchDescription')}
          value={isEnabled}
          onChange={(value) => setEnabled(value).catch(showFailureToast)}
        />
      </MenuCard>
      {isEnabled && isPermissionRefused && (
        <Notice
          tone="warning"
          message={t('permissionDenied')}
          action={{
            label: t('common:actions.openSettings'),
            onPress: () => linking.openSettings().catch(showFailureToast),
          }}
        />
      )}
    </Section>
  );
}
