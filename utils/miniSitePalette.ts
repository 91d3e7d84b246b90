import { getContrast } from 'color2k';

import { THEME_COLORS, type ThemeColors } from '../constants/theme';
import type { Agent } from './records';

const MIN_TEXT_CONTRAST_RATIO = 4.5;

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
