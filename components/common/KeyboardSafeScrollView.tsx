import type { ReactElement, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Leaves room between the caret and the keyboard for a field's error or hint. */
const CARET_CLEARANCE = 72;

/** Scrolls the focused input above the keyboard. */
export function KeyboardSafeScrollView({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={{ flexGrow: 1 }}>
      {children}
    </KeyboardAwareScrollView>
  );
}
