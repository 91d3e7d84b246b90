import { getContrast } from 'color2k';

const BUTTON_TEXT_COLOR = '#FFFFFF';
const MIN_BUTTON_CONTRAST_RATIO = 3;

/** Returns `text` as uppercase #RRGGBB, or null unless it is six hex digits with an optional "#". */
export function normalizeHexColor(text: string): string | null {
  const hexDigits = text.trim().replace(/^#/, '').toUpperCase();
  return /^[0-9A-F]{6}$/.test(hexDigits) ? `#${hexDigits}` : null;
}

/** True if white button text on `primaryColor` has a WCAG contrast ratio below 3:1. */
export function hasLowContrast(primaryColor: string): boolean {
  return getContrast(primaryColor, BUTTON_TEXT_COLOR) < MIN_BUTTON_CONTRAST_RATIO;
}
