import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorName } from '../../constants/theme';
import { useColorTokens } from '../../hooks/useColorTokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the enclosing control carries the label. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps): ReactElement {
  const colors = useColorTokens();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
