import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface LocationLineProps {
  text: string;
  numberOfLines?: number;
}

export function LocationLine({ text, numberOfLines }: LocationLineProps): ReactElement | null {
  if (text === '') return null;
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="location-outline" size={16} color="muted" />
      <AppText variant="small" color="muted" numberOfLines={numberOfLines} className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
