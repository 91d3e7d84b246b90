import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** One placeholder shape inside a LoadingSkeleton. `className` gives its size and radius. */
export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={clsx('bg-border', className)} />;
}
