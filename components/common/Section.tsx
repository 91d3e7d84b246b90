import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** A control at the end of the title row. */
  action?: ReactNode;
  className?: string;
  children: ReactNode;
}

export function Section({ title, action, className, children }: SectionProps): ReactElement {
  return (
    <View className={clsx('gap-3', className)}>
      <View className="flex-row items-center justify-between gap-2">
        <AppText variant="title" role="heading" className="shrink">
          {title}
        </AppText>
        {action}
      </View>
      <View className="gap-4">{children}</View>
    </View>
  );
}
