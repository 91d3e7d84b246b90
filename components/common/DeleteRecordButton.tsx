import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordActions } from '../../hooks/useRecords';
import { showFailureToast, showSuccessToast } from '../../services/toast';
import { ActionButton } from './ActionButton';
import { ConfirmDialog } from './ConfirmDialog';

interface DeleteRecordButtonProps {
  recordType: 'property' | 'lead' | 'visit';
  recordId: string;
  label: string;
  dialogTitle: string;
  dialogMessage: string;
  successMessage: string;
  /** Closes the record's screen. */
  onLeave: () => void;
}

export function DeleteRecordButton({
  recordType,
  recordId,
  label,
  dialogTitle,
  dialogMessage,
  successMessage,
  onLeave,
}: DeleteRecordButtonProps): ReactElement {
  const { t } = useTranslation();
  const { deleteRecord } = useRecordActions();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    onLeave();
    deleteRecord(recordType, recordId).then(
      () => showSuccessToast(successMessage),
      showFailureToast
    );
  }

  return (
    <>
      <ActionButton
        variant="danger"
        icon="trash-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={dialogTitle}
        message={dialogMessage}
        confirmLabel={t('actions.delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
