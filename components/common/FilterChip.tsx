import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  count?: number;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
}

export function FilterChip({
  label,
  isSelected,
  onPress,
  icon,
  trailingIcon,
  count,
  role = 'button',
  accessibilityLabel = label,
}: FilterChipProps): ReactElement {
  const detailColor = isSelected ? 'primary' : 'muted';
  const selectionProps =
    role === 'button' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-valuetext={count?.toString()}
      {...selectionProps}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-4 active:opacity-70',
        isSelected ? 'border-primary bg-primary-tint' : 'border-border bg-card'
      )}>
      {icon && <Icon name={icon} size={16} color={detailColor} />}
      <AppText
        variant="small"
        weight="semibold"
        color={isSelected ? 'primary' : 'foreground'}
        numberOfLines={1}
        className="shrink">
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="caption" weight="bold" color={detailColor}>
          {count}
        </AppText>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={16} color={detailColor} />}
    </Pressable>
  );
}
