import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Notice } from './Notice';

interface FormErrorProps {
  message: string | null | undefined;
}

/** An error that belongs to the whole form. Renders nothing without a message. */
export function FormError({ message }: FormErrorProps): ReactElement | null {
  // iOS has no live regions, so VoiceOver would otherwise not report a failed submit.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message ? <Notice tone="error" message={message} /> : null;
}
