import type { ReactElement } from 'react';

import type { DiscardGuard } from '../../hooks/useDiscardGuard';
import { DiscardChangesDialog } from './DiscardChangesDialog';
import { ScrollScreen, type ScrollScreenProps } from './ScrollScreen';

interface FormScreenProps extends ScrollScreenProps {
  discardGuard: DiscardGuard;
}

/** A ScrollScreen that asks before unsaved changes are lost. */
export function FormScreen({ discardGuard, ...screenProps }: FormScreenProps): ReactElement {
  return (
    <>
      <ScrollScreen {...screenProps} />
      <DiscardChangesDialog discardGuard={discardGuard} />
    </>
  );
}
