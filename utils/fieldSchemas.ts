import { t } from 'i18next';
import { z } from 'zod';

const MAX_NAME_LENGTH = 120;
const MAX_EMAIL_LENGTH = 254;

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

/** Also removes the invisible formatting characters that text copied from a chat contains. */
export function normalizeEmail(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
}

export const emailSchema = createTextSchema(MAX_EMAIL_LENGTH)
  .overwrite(normalizeEmail)
  .regex(z.regexes.email, { error: () => t('form.emailInvalid') });
