import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionActions } from '../../hooks/account/useSession';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { showSuccessToast } from '../../services/toast';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { FormError } from '../common/FormError';
import { TextField } from '../common/TextField';

const CONFIRMATION_WORD = 'DELETE';

/** Open while it is mounted, so that the confirmation word must be typed anew each time. */
export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { deleteAccount } = useSessionActions();
  const [typedWord, setTypedWord] = useState('');
  const deletion = useOnlineAction(async () => {
    await deleteAccount();
    showSuccessToast(t('deletion.done'));
  });

  return (
    <ConfirmDialog
      isVisible
      title={t('deletion.title')}
      message={t('deletion.message')}
      confirmLabel={t('common:actions.delete')}
      isDestructive
      isLoading={deletion.isRunning}
      isConfirmDisabled={typedWord.trim() !== CONFIRMATION_WORD}
      onConfirm={deletion.run}
      onCancel={onClose}>
      <TextField
        label={t('deletion.prompt', { word: CONFIRMATION_WORD })}
        value={typedWord}
        onChangeText={setTypedWord}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormError message={deletion.error?.message} />
    </ConfirmDialog>
  );
}
