import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DiscardGuard } from '../../hooks/useDiscardGuard';
import { ConfirmDialog } from './ConfirmDialog';
import { ScrollScreen, type ScrollScreenProps } from './ScrollScreen';

interface FormScreenProps extends ScrollScreenProps {
  discardGuard: DiscardGuard;
}

/** A ScrollScreen that asks before unsaved changes are lost. */
export function FormScreen({ discardGuard, ...screenProps }: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScrollScreen {...screenProps} />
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
    </>
  );
}
