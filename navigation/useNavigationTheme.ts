import type { Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { FONT_FAMILIES, THEME_COLORS } from '../constants/theme';
import { useColorSchemeName } from '../hooks/useColorTokens';

const FONTS: Theme['fonts'] = {
  regular: { fontFamily: FONT_FAMILIES.normal, fontWeight: 'normal' },
  medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
  bold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
  heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
};

export function useNavigationTheme(): Theme {
  const colorScheme = useColorSchemeName();

  return useMemo(() => {
    const { primary, background, foreground, border, error } = THEME_COLORS[colorScheme];
    return {
      dark: colorScheme === 'dark',
      colors: {
        primary,
        background,
        border,
        card: background,
        text: foreground,
        notification: error,
      },
      fonts: FONTS,
    };
  }, [colorScheme]);
}
