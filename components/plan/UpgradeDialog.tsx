import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlan, useUpgradePrompt } from '../../hooks/account/usePlan';
import { OverlayDialog } from '../common/OverlayDialog';

/** Opens over any screen when an action reaches a plan limit. */
export function UpgradeDialog(): ReactElement | null {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { tier } = usePlan();
  const { message, dismiss } = useUpgradePrompt();

  function openPlanScreen(): void {
    dismiss();
    navigation.navigate('Plan');
  }

  if (message === null) return null;
  return (
    <OverlayDialog
      title={t('limitDialog.title')}
      message={message}
      confirmLabel={tier === 'free' ? t('upgrade') : t('limitDialog.viewPlan')}
      cancelLabel={t('limitDialog.dismiss')}
      onConfirm={openPlanScreen}
      onCancel={dismiss}
    />
  );
}
