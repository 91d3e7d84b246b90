import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordActions } from '../../hooks/useRecords';
import { useIsOnline } from '../../hooks/useSync';
import { showFailureToast } from '../../services/toast';
import { ActionButton } from '../common/ActionButton';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Notice } from '../common/Notice';

interface RevokeShortlistButtonProps {
  shortlistId: string;
  className?: string;
}

export function RevokeShortlistButton({
  shortlistId,
  className,
}: RevokeShortlistButtonProps): ReactElement {
  const { t } = useTranslation('shortlists');
  const { updateRecord } = useRecordActions();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  function revokeShortlist(): void {
    setIsConfirming(false);
    updateRecord('shortlist', shortlistId, { isRevoked: true }).catch(showFailureToast);
  }

  return (
    <>
      <ActionButton
        variant="secondary"
        size="small"
        label={t('revocation.action')}
        onPress={() => setIsConfirming(true)}
        className={className}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('revocation.title')}
        message={t('revocation.message')}
        confirmLabel={t('revocation.action')}
        onConfirm={revokeShortlist}
        onCancel={() => setIsConfirming(false)}>
        {!isOnline && <Notice tone="warning" message={t('revocation.offlineWarning')} />}
      </ConfirmDialog>
    </>
  );
}
