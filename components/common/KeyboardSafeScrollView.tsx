import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

/** Leaves room between the caret and the keyboard for a field's error or hint. */
const CARET_CLEARANCE = 72;

export interface KeyboardSafeScrollViewProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** Scrolls the focused input above the keyboard. */
export function KeyboardSafeScrollView({
  ref,
  children,
}: KeyboardSafeScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={{ flexGrow: 1 }}>
      {children}
    </KeyboardAwareScrollView>
  );
}
