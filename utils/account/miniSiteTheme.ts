import { getContrast } from 'color2k';
import { t } from 'i18next';
import { z } from 'zod';

import { THEME_COLORS, type ThemeColors } from '../../constants/theme';
import type { Agent } from '../records';

const BUTTON_TEXT_COLOR = '#FFFFFF';
const MIN_BUTTON_CONTRAST_RATIO = 3;
const MIN_TEXT_CONTRAST_RATIO = 4.5;

/** Returns `text` as uppercase #RRGGBB, or null unless it is six hex digits with an optional "#". */
export function normalizeHexColor(text: string): string | null {
  const hexDigits = text.trim().replace(/^#/, '').toUpperCase();
  return /^[0-9A-F]{6}$/.test(hexDigits) ? `#${hexDigits}` : null;
}

/** True if white button text on `primaryColor` has a WCAG contrast ratio below 3:1. */
export function hasLowContrast(primaryColor: string): boolean {
  return getContrast(primaryColor, BUTTON_TEXT_COLOR) < MIN_BUTTON_CONTRAST_RATIO;
}

export interface MiniSitePalette extends ThemeColors {
  accent: string;
  onAccent: string;
}

/** The colors that the public pages derive from `theme`, for the in-app preview. */
export function buildMiniSitePalette({ primary, accent, mode }: Agent['theme']): MiniSitePalette {
  return {
    ...THEME_COLORS[mode],
    primary,
    onPrimary: chooseTextColor(primary),
    accent,
    onAccent: chooseTextColor(accent),
  };
}

function chooseTextColor(fillColor: string): string {
  const { white, onBrand: navy } = THEME_COLORS.light;
  return getContrast(fillColor, white) >= MIN_TEXT_CONTRAST_RATIO ? white : navy;
}

const hexColorSchema = z
  .string()
  .transform(normalizeHexColor)
  .pipe(z.string({ error: () => t('profile:style.colorInvalid') }));

export const miniSiteThemeSchema = z.object({
  primary: hexColorSchema,
  accent: hexColorSchema,
  mode: z.enum(['light', 'dark']),
});
