import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColorTokens } from '../../hooks/useColorTokens';

/** Fills its parent, which needs `overflow-hidden` if it has rounded corners. */
export function BrandGradient(): ReactElement {
  const { brandStart, brandEnd } = useColorTokens();
  return (
    <LinearGradient
      colors={[brandStart, brandEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
