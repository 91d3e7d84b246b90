import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import { DialogContent, type DialogContentProps } from './DialogContent';

interface ConfirmDialogProps extends DialogContentProps {
  isVisible: boolean;
}

export function ConfirmDialog({ isVisible, onCancel, ...props }: ConfirmDialogProps): ReactElement {
  function requestClose(): void {
    if (!props.isLoading) onCancel();
  }

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={requestClose}>
      <DialogContent {...props} onCancel={requestClose} />
    </Modal>
  );
}
