import type { ReactElement } from 'react';

import { Notice } from './Notice';

interface FormErrorProps {
  message: string | null | undefined;
}

/** An error that belongs to the whole form. Renders nothing without a message. */
export function FormError({ message }: FormErrorProps): ReactElement | null {
  return message ? <Notice tone="error" message={message} /> : null;
}
