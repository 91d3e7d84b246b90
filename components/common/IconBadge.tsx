import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
}

/** An icon on a tinted square, at the start of a row. */
export function IconBadge({ icon, tone = 'primary' }: IconBadgeProps): ReactElement {
  const { color, backgroundClass } = TONES[tone];
  return (
    <View className={clsx('size-10 items-center justify-center rounded-xl', backgroundClass)}>
      <Icon name={icon} size={22} color={color} />
    </View>
  );
}
