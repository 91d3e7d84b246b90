import { t } from 'i18next';
import { z } from 'zod';

import { normalizeHexColor } from './colorContrast';

const hexColorSchema = z
  .string()
  .transform(normalizeHexColor)
  .pipe(z.string({ error: () => t('profile:style.colorInvalid') }));

export const miniSiteThemeSchema = z.object({
  primary: hexColorSchema,
  accent: hexColorSchema,
  mode: z.enum(['light', 'dark']),
});
