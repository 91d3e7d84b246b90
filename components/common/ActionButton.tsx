import clsx from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { SHADOWS } from '../../constants/theme';
import { useColorTokens } from '../../hooks/useColorTokens';
import { AppText } from './AppText';
import { BrandGradient } from './BrandGradient';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  primary: { containerClass: '', color: 'onBrand' },
  secondary: { containerClass: 'bg-subtle', color: 'foreground' },
  outline: { containerClass: 'border-2 border-primary', color: 'primary' },
  danger: { containerClass: 'bg-error-tint', color: 'error' },
  text: { containerClass: '', color: 'primary' },
} as const;

const SIZES = {
  medium: { containerClass: 'min-h-[52px] px-5 py-2', textVariant: 'label', iconSize: 20 },
  small: { containerClass: 'min-h-11 px-4 py-1', textVariant: 'small', iconSize: 18 },
} as const;

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isLoading = false,
  isDisabled = false,
  className,
}: ActionButtonProps): ReactElement {
  const colors = useColorTokens();
  const { color } = VARIANTS[variant];
  const { textVariant, iconSize } = SIZES[size];
  const isPrimary = variant === 'primary';

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={isPrimary && !isDisabled ? SHADOWS.brand : undefined}
      className={clsx(
        'justify-center overflow-hidden rounded-full active:opacity-70',
        VARIANTS[variant].containerClass,
        SIZES[size].containerClass,
        isDisabled && 'opacity-50',
        className
      )}>
      {isPrimary && <BrandGradient />}
      {/* The label stays in the layout while loading, so that the button keeps its size. */}
      <View
        className={clsx('flex-row items-center justify-center gap-2', isLoading && 'opacity-0')}>
        {icon && <Icon name={icon} size={iconSize} color={color} />}
        <AppText variant={textVariant} weight="bold" color={color} className="shrink text-center">
          {label}
        </AppText>
      </View>
      {isLoading && <ActivityIndicator color={colors[color]} className="absolute inset-0" />}
    </Pressable>
  );
}
