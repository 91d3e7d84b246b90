import { t } from 'i18next';
import { z } from 'zod';

const MAX_NAME_LENGTH = 120;

// Messages are functions, so that they use the language in force when the form is validated.

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { error: () => t('form.tooLong', { limit: maxLength }) });
}

export const personNameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, {
  error: () => t('form.nameRequired'),
});

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(z.regexes.email, { error: () => t('form.emailInvalid') });
