import { t } from 'i18next';
import { useEffect, useState } from 'react';

import type { NotificationPermission } from '../../services/device/deviceServices';
import { PERMISSION_REQUESTED_KEY, REMINDERS_DISABLED_KEY } from '../../sync/reminderScheduler';
import { useServices } from '../useServices';
import { useStoredValue } from '../useStoredValue';

interface ReminderSettings {
  isEnabled: boolean;
  /** True if the agent has refused notifications in the system's prompt or settings. */
  isPermissionRefused: boolean;
  setEnabled: (isEnabled: boolean) => Promise<void>;
}

export function useReminderSettings(): ReminderSettings {
  const { notifications, appActivity, crashReporter } = useServices();
  const [isDisabled = false, saveIsDisabled] = useStoredValue<boolean>(REMINDERS_DISABLED_KEY);
  const [wasRequested = false, saveWasRequested] =
    useStoredValue<boolean>(PERMISSION_REQUESTED_KEY);
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  useEffect(() => {
    function refreshPermission(): void {
      notifications.getPermission().then(setPermission, crashReporter.reportError);
    }
    refreshPermission();
    return appActivity.subscribe(refreshPermission);
  }, [notifications, appActivity, crashReporter]);

  async function setEnabled(isEnabled: boolean): Promise<void> {
    if (isEnabled && permission === 'undetermined') {
      setPermission(await notifications.requestPermission(t('reminders:title')));
      await saveWasRequested(true);
    }
    await saveIsDisabled(!isEnabled);
  }

  return {
    isEnabled: !isDisabled,
    isPermissionRefused: permission === 'denied' || (permission === 'undetermined' && wasRequested),
    setEnabled,
  };
}
