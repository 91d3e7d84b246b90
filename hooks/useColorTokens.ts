import { useColorScheme } from 'react-native';

import { THEME_COLORS, type ColorScheme, type ThemeColors } from '../constants/theme';

export function useColorSchemeName(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** The current colors, for props that cannot take a class name. */
export function useColorTokens(): ThemeColors {
  return THEME_COLORS[useColorSchemeName()];
}
