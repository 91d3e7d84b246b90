import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

const INDICATOR_ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

interface OptionRowProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  role?: keyof typeof INDICATOR_ICONS;
  /** For an option on a page, where it has no sheet around it. */
  isBordered?: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  description,
  leading,
  role = 'radio',
  isBordered = false,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  const icons = INDICATOR_ICONS[role];
  const unselectedClass = isBordered ? 'border-border' : 'border-transparent';
  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={clsx(
        'min-h-[52px] flex-row items-center gap-3 rounded-2xl border-2 px-3 py-2 active:opacity-70',
        isSelected ? 'border-primary bg-primary-tint' : unselectedClass
      )}>
      {leading}
      <View className="flex-1">
        <AppText variant="label" color={isSelected ? 'primary' : 'foreground'} numberOfLines={2}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="small" color="muted" numberOfLines={1}>
            {description}
          </AppText>
        ) : null}
      </View>
      <Icon
        name={isSelected ? icons.selected : icons.unselected}
        size={24}
        color={isSelected ? 'primary' : 'track'}
      />
    </Pressable>
  );
}
