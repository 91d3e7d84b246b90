import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface SectionPlaceholderProps {
  icon: IconName;
  message: string;
}

/** The empty state of one section of a detail screen. */
export function SectionPlaceholder({ icon, message }: SectionPlaceholderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 rounded-2xl bg-surface p-4">
      <Icon name={icon} size={24} color="muted" />
      <AppText variant="small" color="muted" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
