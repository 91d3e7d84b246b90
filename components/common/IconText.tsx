import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconTextProps {
  icon: IconName;
  text: string | undefined;
  numberOfLines?: number;
}

/** A secondary line after its icon. Renders nothing without `text`. */
export function IconText({ icon, text, numberOfLines }: IconTextProps): ReactElement | null {
  if (!text) return null;

  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={16} color="muted" />
      <AppText variant="small" color="muted" numberOfLines={numberOfLines} className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
