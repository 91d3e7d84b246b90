import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import type { PhotoSource } from '../../services/device/deviceServices';
import { showFailureToast } from '../../services/toast';
import { ConfirmDialog } from '../common/ConfirmDialog';

interface PhotoPermissionDialogProps {
  /** The source whose permission was denied. Null hides the dialog. */
  source: PhotoSource | null;
  onClose: () => void;
}

export function PhotoPermissionDialog({
  source,
  onClose,
}: PhotoPermissionDialogProps): ReactElement | null {
  const { t } = useTranslation(['propertyForm', 'common']);
  const { linking } = useServices();

  function openSettings(): void {
    onClose();
    linking.openSettings().catch(showFailureToast);
  }

  if (source === null) return null;
  return (
    <ConfirmDialog
      isVisible
      title={t(`permission.${source}.title`)}
      message={t(`permission.${source}.message`)}
      confirmLabel={t('common:actions.openSettings')}
      cancelLabel={t('notNow')}
      onConfirm={openSettings}
      onCancel={onClose}
    />
  );
}
