import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface EmptyStateViewProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  tone?: Tone;
  className?: string;
}

export function EmptyStateView({
  icon,
  title,
  message,
  action,
  tone = 'primary',
  className,
}: EmptyStateViewProps): ReactElement {
  const { color, backgroundClass } = TONES[tone];
  return (
    <View className={clsx('items-center justify-center gap-2 px-6 py-10', className)}>
      <View
        className={clsx('mb-3 size-28 items-center justify-center rounded-full', backgroundClass)}>
        <Icon name={icon} size={64} color={color} />
      </View>
      <AppText variant="title" role="heading" className="text-center">
        {title}
      </AppText>
      <AppText color="muted" className="max-w-xs text-center">
        {message}
      </AppText>
      {action && <ActionButton {...action} className="mt-4 min-w-44" />}
    </View>
  );
}
