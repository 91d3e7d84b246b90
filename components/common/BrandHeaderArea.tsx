import { useIsFocused } from '@react-navigation/native';
import clsx from 'clsx';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandGradient } from './BrandGradient';

interface BrandHeaderAreaProps {
  className?: string;
  children?: ReactNode;
}

/** Extends the gradient behind the status bar, whose icons must then be dark in both themes. */
export function BrandHeaderArea({ className, children }: BrandHeaderAreaProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View className={clsx('overflow-hidden', className)} style={{ paddingTop: insets.top }}>
      {isFocused && <StatusBar style="dark" />}
      <BrandGradient />
      {children}
    </View>
  );
}
