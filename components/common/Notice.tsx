import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TONES } from './tones';

const NOTICE_TONES = {
  info: { ...TONES.primary, icon: 'information-circle-outline' },
  success: { ...TONES.success, icon: 'checkmark-circle-outline' },
  warning: { ...TONES.warning, icon: 'warning-outline' },
  error: { ...TONES.error, icon: 'alert-circle-outline' },
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof NOTICE_TONES;
  action?: { label: string; onPress: () => void };
  className?: string;
  /** Details, below the message. */
  children?: ReactNode;
}

export function Notice({
  message,
  tone = 'info',
  action,
  className,
  children,
}: NoticeProps): ReactElement {
  const { color, backgroundClass, icon } = NOTICE_TONES[tone];
  return (
    <View className={clsx('flex-row gap-2.5 rounded-xl px-4 py-3', backgroundClass, className)}>
      <Icon name={icon} color={color} />
      <View className="flex-1 gap-2">
        <AppText
          variant="small"
          weight="semibold"
          color={color}
          role="alert"
          accessibilityLiveRegion="polite">
          {message}
        </AppText>
        {children}
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            className="-my-2 min-h-11 justify-center active:opacity-70">
            <AppText variant="small" weight="bold" color="primary">
              {action.label}
            </AppText>
          </Pressable>
        )}
      </View>
    </View>
  );
}
