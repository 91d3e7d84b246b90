import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionActions } from '../../hooks/account/useSession';
import { showFailureToast } from '../../services/toast';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Notice } from '../common/Notice';

interface SignOutDialogProps {
  isVisible: boolean;
  unsyncedCount: number;
  onClose: () => void;
}

export function SignOutDialog({
  isVisible,
  unsyncedCount,
  onClose,
}: SignOutDialogProps): ReactElement {
  const { t } = useTranslation('auth');
  const { signOut } = useSessionActions();

  function confirmSignOut(): void {
    onClose();
    signOut().catch(showFailureToast);
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.action')}
      isDestructive
      onConfirm={confirmSignOut}
      onCancel={onClose}>
      {unsyncedCount > 0 && (
        <Notice tone="warning" message={t('signOut.unsynced', { count: unsyncedCount })} />
      )}
    </ConfirmDialog>
  );
}
