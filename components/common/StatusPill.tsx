import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusPill({ label, tone = 'neutral', icon }: StatusPillProps): ReactElement {
  const { color, backgroundClass } = TONES[tone];
  return (
    // The outer row keeps the pill as wide as its label when the parent is a column.
    <View className="max-w-full flex-row">
      <View
        className={clsx(
          'shrink flex-row items-center gap-1 rounded-full px-2.5 py-1',
          backgroundClass
        )}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <AppText variant="caption" weight="bold" color={color} className="shrink">
          {label}
        </AppText>
      </View>
    </View>
  );
}
