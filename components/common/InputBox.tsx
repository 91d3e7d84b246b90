import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface InputBoxProps {
  hasError: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

export function InputBox({ hasError, isFocused = false, children }: InputBoxProps): ReactElement {
  const validBorderClass = isFocused ? 'border-primary' : 'border-track';
  return (
    <View
      className={clsx(
        'min-h-12 flex-row items-center rounded-xl border bg-surface',
        hasError ? 'border-error' : validBorderClass
      )}>
      {children}
    </View>
  );
}
