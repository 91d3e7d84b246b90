import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';

interface MenuRowProps {
  icon: IconName;
  label: string;
  value?: string;
  isDestructive?: boolean;
  /** Turn off for a row that acts at once and opens nothing. */
  hasChevron?: boolean;
  onPress: () => void;
}

export function MenuRow({
  icon,
  label,
  value,
  isDestructive = false,
  hasChevron = true,
  onPress,
}: MenuRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={value}
      onPress={() => onPress()}
      className="flex-row items-center gap-3 py-3 active:opacity-70">
      <IconBadge icon={icon} tone={isDestructive ? 'error' : 'primary'} />
      <AppText variant="label" color={isDestructive ? 'error' : 'foreground'} className="flex-1">
        {label}
      </AppText>
      {value ? (
        <AppText variant="small" weight="semibold" color="muted">
          {value}
        </AppText>
      ) : null}
      {hasChevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </Pressable>
  );
}
