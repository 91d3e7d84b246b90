import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  isRequired?: boolean;
  /** Replaces `hint` while it is set. */
  error?: string;
  hint?: string;
  className?: string;
}

interface FieldFrameProps extends FieldProps {
  /** Shown at the end of the label's row. */
  labelAccessory?: ReactNode;
  children: ReactNode;
}

/** The label above a form control, and its error or hint below. */
export function FieldFrame({
  label,
  isRequired = false,
  error,
  hint,
  labelAccessory,
  className,
  children,
}: FieldFrameProps): ReactElement {
  const caption = error ?? hint;
  return (
    <View className={clsx('gap-1.5', className)}>
      <View className="flex-row items-center gap-1">
        <AppText variant="label" className="shrink">
          {label}
        </AppText>
        {isRequired && (
          <AppText variant="label" color="error" aria-hidden>
            *
          </AppText>
        )}
        {labelAccessory && <View className="ml-auto">{labelAccessory}</View>}
      </View>
      {children}
      {caption ? (
        <AppText
          variant="small"
          color={error ? 'error' : 'muted'}
          role={error ? 'alert' : undefined}
          accessibilityLiveRegion="polite">
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}
