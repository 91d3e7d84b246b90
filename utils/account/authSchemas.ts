import { t } from 'i18next';
import { z } from 'zod';

import { emailSchema, personNameSchema } from '../fieldSchemas';
import { isValidSlug, MAX_SLUG_LENGTH, MIN_SLUG_LENGTH, normalizeSlug } from './slug';

export const MIN_PASSWORD_LENGTH = 8;
export const RECOVERY_CODE_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, {
    error: () => t('auth:errors.passwordTooShort', { min: MIN_PASSWORD_LENGTH }),
  })
  .max(MAX_PASSWORD_LENGTH, { error: () => t('form.tooLong', { limit: MAX_PASSWORD_LENGTH }) });

// A code that is pasted, or typed in groups, contains spaces or hyphens.
const recoveryCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/\D/g, ''))
  .length(RECOVERY_CODE_LENGTH, {
    error: () => t('auth:errors.codeIncomplete', { length: RECOVERY_CODE_LENGTH }),
  });

export const slugSchema = z
  .string()
  .overwrite(normalizeSlug)
  .refine(isValidSlug, {
    error: () => t('auth:slug.invalid', { min: MIN_SLUG_LENGTH, max: MAX_SLUG_LENGTH }),
  });

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, { error: () => t('auth:errors.passwordRequired') }),
});

export const signUpSchema = z.object({
  name: personNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  slug: slugSchema,
});

export const passwordRecoverySchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({
  code: recoveryCodeSchema,
  password: newPasswordSchema,
});
