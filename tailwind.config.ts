import { parseToRgba } from 'color2k';
import kebabCase from 'lodash/kebabCase';
// @ts-expect-error NativeWind publishes an empty declaration file for its preset.
import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { FONT_FAMILIES, THEME_COLORS, type ThemeColors } from './constants/theme';

/** Each variable holds "R G B", so that opacity modifiers such as bg-primary/10 work. */
function buildColorVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [
      `--color-${kebabCase(name)}`,
      parseToRgba(color).slice(0, 3).join(' '),
    ])
  );
}

const colors = Object.fromEntries(
  Object.keys(THEME_COLORS.light)
    .map(kebabCase)
    .map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`])
);

const colorSchemePlugin = plugin(({ addBase }) =>
  addBase({
    ':root': buildColorVariables(THEME_COLORS.light),
    '@media (prefers-color-scheme: dark)': { ':root': buildColorVariables(THEME_COLORS.dark) },
  })
);

export default {
  // The dev entry builds from another directory, so the globs are relative to this file.
  content: {
    relative: true,
    files: ['./App.tsx', './{components,navigation,screens}/**/*.{ts,tsx}'],
  },
  presets: [nativewindPreset],
  // font-bold and its siblings select a font family instead of a weight (see FONT_FAMILIES).
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontWeight: {},
    extend: { fontFamily: FONT_FAMILIES },
  },
  plugins: [colorSchemePlugin],
} satisfies Config;
