import { t } from 'i18next';
import pick from 'lodash/pick';
import { z } from 'zod';

import { createTextSchema, personNameSchema } from '../fieldSchemas';
import { LANGUAGES } from '../languages';
import { formatPhone, normalizePhone } from '../phone';
import type { Agent } from '../records';
import { slugSchema } from './authSchemas';

export const MAX_BIO_LENGTH = 500;
const MAX_LICENCE_NUMBER_LENGTH = 120;

const profileFieldsSchema = z.object({
  name: personNameSchema,
  bio: createTextSchema(MAX_BIO_LENGTH),
  phone: z.string().trim(),
  licenceNumber: createTextSchema(MAX_LICENCE_NUMBER_LENGTH),
  slug: slugSchema,
  countryCode: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  locale: z.enum(LANGUAGES),
});

export const profileSchema = profileFieldsSchema
  .refine(({ phone, countryCode }) => phone === '' || normalizePhone(phone, countryCode) !== null, {
    path: ['phone'],
    error: () => t('form.phoneInvalid'),
  })
  .transform((values) => ({ ...values, phone: normalizePhone(values.phone, values.countryCode) }));

export type ProfileFormValues = z.input<typeof profileSchema>;
export type ProfileFields = z.output<typeof profileSchema>;

export function getProfileFormValues(agent: Agent): ProfileFormValues {
  return {
    ...pick(agent, profileFieldsSchema.keyof().options),
    phone: agent.phone ? formatPhone(agent.phone, agent.countryCode) : '',
  };
}

/** Rewrites a typed phone so that it still means the same number after a change of country. */
export function convertPhoneText(
  text: string,
  oldCountryCode: string,
  newCountryCode: string
): string {
  const phone = normalizePhone(text, oldCountryCode);
  return phone ? formatPhone(phone, newCountryCode) : text;
}
