import clsx from 'clsx';
import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../constants/theme';
import { useColorTokens } from '../../hooks/useColorTokens';

interface ProgressBarProps {
  /** Read by screen readers; not displayed. */
  label: string;
  /** Clamped to the range 0 to 1. */
  fraction: number;
  color?: ColorName;
  className?: string;
}

export function ProgressBar({
  label,
  fraction,
  color = 'primary',
  className,
}: ProgressBarProps): ReactElement {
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
      className={clsx('h-2.5 overflow-hidden rounded-full bg-border', className)}>
      <View
        className="h-full rounded-full"
        style={{ width: `${percentage}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
