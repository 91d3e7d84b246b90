import { getContrast } from 'color2k';

import { THEME_COLORS } from './theme';

const MIN_TEXT_CONTRAST_RATIO = 4.5;
const PAGE_BACKGROUNDS = ['background', 'surface', 'card'];

describe.each(['light', 'dark'])('the %s theme', (colorScheme) => {
  const colors = THEME_COLORS[colorScheme];

  it.each([
    ['foreground', [...PAGE_BACKGROUNDS, 'subtle']],
    ['muted', [...PAGE_BACKGROUNDS, 'subtle', 'primaryTint', 'authGradientEnd']],
    [
      'primary',
      [...PAGE_BACKGROUNDS, 'primaryTint', 'warningTint', 'errorTint', 'authGradientEnd'],
    ],
    ['success', [...PAGE_BACKGROUNDS, 'successTint']],
    ['warning', [...PAGE_BACKGROUNDS, 'warningTint']],
    ['error', [...PAGE_BACKGROUNDS, 'errorTint']],
    ['onPrimary', ['primary', 'error']],
    ['onBrand', ['brandStart', 'brandEnd']],
  ])('keeps %s text readable on each of its backgrounds', (textColor, backgrounds) => {
    const unreadableBackgrounds = backgrounds.filter(
      (background) => getContrast(colors[textColor], colors[background]) < MIN_TEXT_CONTRAST_RATIO
    );

    expect(unreadableBackgrounds).toEqual([]);
  });
});
