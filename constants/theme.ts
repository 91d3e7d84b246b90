/** Design tokens. tailwind.config.ts turns them into classes; useColorTokens serves native props. */

const lightColors = {
  background: '#FFFFFF',
  surface: '#F9FAFB',
  card: '#FFFFFF',
  subtle: '#F3F4F6',
  border: '#E5E7EB',
  track: '#CBD5E1',
  foreground: '#1F2937',
  muted: '#626A78',
  primary: '#0A6FB0',
  onPrimary: '#FFFFFF',
  primaryTint: '#E7F3FB',
  success: '#047857',
  successTint: '#DEF7EC',
  warning: '#B45309',
  warningTint: '#FEF6DD',
  error: '#B91C1C',
  errorTint: '#FEF0F0',
  authGradientEnd: '#DAF3FF',
};

const darkColors: typeof lightColors = {
  background: '#0F172A',
  surface: '#1E293B',
  card: '#1E293B',
  subtle: '#2A3750',
  border: '#334155',
  track: '#475569',
  foreground: '#F1F5F9',
  muted: '#CBD5E1',
  primary: '#10A0F7',
  onPrimary: '#0F172A',
  primaryTint: '#102C48',
  success: '#34D399',
  successTint: '#143A3B',
  warning: '#FBBF24',
  warningTint: '#332E22',
  error: '#F87171',
  errorTint: '#352435',
  authGradientEnd: '#1E293B',
};

/** Colors that are the same in both color schemes. */
const fixedColors = {
  brandStart: '#10A0F7',
  brandEnd: '#01E8AD',
  onBrand: '#0F172A',
  toast: '#243149',
  toastError: '#F87171',
  white: '#FFFFFF',
  black: '#000000',
};

export const THEME_COLORS = {
  light: { ...lightColors, ...fixedColors },
  dark: { ...darkColors, ...fixedColors },
};

export type ColorScheme = keyof typeof THEME_COLORS;
export type ThemeColors = typeof THEME_COLORS.light;
export type ColorName = keyof ThemeColors;

/** Each weight is its own family, because Android does not map fontWeight to a loaded font. */
export const FONT_FAMILIES = {
  normal: 'Nunito_400Regular',
  medium: 'Nunito_500Medium',
  semibold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
} as const;

/** Style objects: boxShadow draws the same on both platforms, unlike Android's elevation. */
export const SHADOWS = {
  card: { boxShadow: '0 2px 10px rgba(15, 23, 42, 0.08)' },
  raised: { boxShadow: '0 4px 12px rgba(15, 23, 42, 0.15)' },
  brand: { boxShadow: '0 4px 12px rgba(16, 160, 247, 0.3)' },
} as const;
