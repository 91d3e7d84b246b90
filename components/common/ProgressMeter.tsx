import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../constants/theme';
import { useColorTokens } from '../../hooks/useColorTokens';

interface ProgressMeterProps {
  /** Read by screen readers; not displayed. */
  label: string;
  /** Clamped to the range 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressMeter({
  label,
  fraction,
  color = 'primary',
}: ProgressMeterProps): ReactElement {
  const colors = useColorTokens();
  const percentage = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-2.5 overflow-hidden rounded-full bg-border">
      <View
        className="h-full rounded-full"
        style={{ width: `${percentage}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
