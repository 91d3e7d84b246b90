import { t } from 'i18next';
import { z } from 'zod';

import { createTextSchema, emailSchema, personNameSchema } from '../fieldSchemas';
import { parsePrice } from '../numberInput';
import { normalizePhone } from '../phone';
import { MAX_PRICE, PROPERTY_TYPES } from '../properties/propertyFormSchema';
import type { Agent, Lead } from '../records';
import { parseNeighbourhoods } from './neighbourhoods';

export const MAX_NOTES_LENGTH = 5000;
const MAX_NEIGHBOURHOOD_COUNT = 50;
const MAX_NEIGHBOURHOOD_LENGTH = 120;

export const LEAD_STATUSES = [
  'new',
  'contacted',
  'visiting',
  'negotiating',
  'won',
  'lost',
] as const;
export const LEAD_INTERESTS = ['buy', 'rent', 'both'] as const;

export type BudgetName = 'purchaseBudget' | 'rentBudget';

/** The budget fields that the form shows for each interest. */
export const BUDGET_NAMES: Record<Lead['interest'], BudgetName[]> = {
  buy: ['purchaseBudget'],
  rent: ['rentBudget'],
  both: ['purchaseBudget', 'rentBudget'],
};

const neighbourhoodsSchema = z
  .string()
  .refine((text) => parseNeighbourhoods(text).length <= MAX_NEIGHBOURHOOD_COUNT, {
    error: () => t('leads:errors.tooManyNeighbourhoods', { limit: MAX_NEIGHBOURHOOD_COUNT }),
  })
  .refine(
    (text) => parseNeighbourhoods(text).every((name) => name.length <= MAX_NEIGHBOURHOOD_LENGTH),
    {
      error: () => t('leads:errors.neighbourhoodTooLong', { limit: MAX_NEIGHBOURHOOD_LENGTH }),
    }
  );

const fieldsSchema = z.object({
  name: personNameSchema,
  phone: z.string().trim(),
  email: z.string().trim(),
  status: z.enum(LEAD_STATUSES),
  followUpOn: z.string().nullable(),
  notes: createTextSchema(MAX_NOTES_LENGTH),
  interest: z.enum(LEAD_INTERESTS),
  propertyIds: z.array(z.string()),
  purchaseBudget: z.string().trim(),
  rentBudget: z.string().trim(),
  propertyTypes: z.array(z.enum(PROPERTY_TYPES)),
  minBedrooms: z.int(),
  neighbourhoods: neighbourhoodsSchema,
});

export type LeadFormValues = z.infer<typeof fieldsSchema>;

type FieldError = [name: keyof LeadFormValues, message: string];

/**
 * An unedited phone or e-mail is not checked: the server accepts a few that the app's rules do not,
 * and one that came from an enquiry or an import must not block other edits.
 */
function findContactErrors(
  { phone, email }: LeadFormValues,
  initialValues: LeadFormValues,
  countryCode: string
): FieldError[] {
  const errors: FieldError[] = [];
  if (phone === '' && email === '') {
    errors.push(['phone', t('leads:errors.contactRequired')]);
  }
  if (phone !== '' && phone !== initialValues.phone && !normalizePhone(phone, countryCode)) {
    errors.push(['phone', t('form.phoneInvalid')]);
  }
  if (email !== '' && email !== initialValues.email && !emailSchema.safeParse(email).success) {
    errors.push(['email', t('form.emailInvalid')]);
  }
  return errors;
}

function isValidBudget(text: string, currency: string): boolean {
  const budget = parsePrice(text, currency);
  return text === '' || (budget !== null && budget > 0 && budget <= MAX_PRICE);
}

function findBudgetErrors(values: LeadFormValues, currency: string): FieldError[] {
  return BUDGET_NAMES[values.interest]
    .filter((name) => !isValidBudget(values[name], currency))
    .map((name) => [name, t('leads:errors.invalidBudget')]);
}

export function createLeadFormSchema(
  initialValues: LeadFormValues,
  agent: Agent
): typeof fieldsSchema {
  return fieldsSchema.superRefine((values, context) => {
    const errors = [
      ...findContactErrors(values, initialValues, agent.countryCode),
      ...findBudgetErrors(values, agent.currency),
    ];
    for (const [name, message] of errors) {
      context.addIssue({ code: 'custom', path: [name], message });
    }
  });
}
