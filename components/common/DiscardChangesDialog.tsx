import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DiscardGuard } from '../../hooks/useDiscardGuard';
import { ConfirmDialog } from './ConfirmDialog';

export function DiscardChangesDialog({
  discardGuard,
}: {
  discardGuard: DiscardGuard;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isVisible={discardGuard.isPrompting}
      title={t('discardDialog.title')}
      message={t('discardDialog.message')}
      confirmLabel={t('actions.discard')}
      cancelLabel={t('discardDialog.keepEditing')}
      isDestructive
      onConfirm={discardGuard.discardChanges}
      onCancel={discardGuard.keepEditing}
    />
  );
}
