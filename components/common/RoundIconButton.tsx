import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { SHADOWS, type ColorName } from '../../constants/theme';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  plain: { containerClass: '', color: 'foreground' },
  tinted: { containerClass: 'bg-primary-tint', color: 'primary' },
  raised: { containerClass: 'bg-card', color: 'foreground' },
} as const;

interface RoundIconButtonProps {
  icon: IconName;
  /** Read by screen readers; not displayed. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  isDisabled?: boolean;
  className?: string;
}

export function RoundIconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = VARIANTS[variant].color,
  isDisabled = false,
  className,
}: RoundIconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={variant === 'raised' ? SHADOWS.raised : undefined}
      className={clsx(
        'size-11 items-center justify-center rounded-full active:opacity-70',
        VARIANTS[variant].containerClass,
        isDisabled && 'opacity-40',
        className
      )}>
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
}
