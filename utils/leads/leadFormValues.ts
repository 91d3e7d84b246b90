import { normalizeEmail } from '../fieldSchemas';
import { formatPriceInput } from '../numberFormat';
import { parsePrice } from '../numberInput';
import { formatPhone, normalizePhone } from '../phone';
import type { Agent, Lead } from '../records';
import { BUDGET_NAMES, type BudgetName, type LeadFormValues } from './leadFormSchema';
import { formatNeighbourhoods, parseNeighbourhoods } from './neighbourhoods';

export const EMPTY_LEAD_FORM_VALUES: LeadFormValues = {
  name: '',
  phone: '',
  email: '',
  status: 'new',
  followUpOn: null,
  notes: '',
  interest: 'buy',
  propertyIds: [],
  purchaseBudget: '',
  rentBudget: '',
  propertyTypes: [],
  minBedrooms: 0,
  neighbourhoods: '',
};

export function buildLeadFormValues(
  lead: Lead,
  countryCode: string,
  locale: string
): LeadFormValues {
  return {
    name: lead.name,
    phone: lead.phone ? formatPhone(lead.phone, countryCode) : '',
    email: lead.email ?? '',
    status: lead.status,
    followUpOn: lead.followUpOn,
    notes: lead.notes,
    interest: lead.interest,
    propertyIds: lead.propertyIds,
    purchaseBudget: formatPriceInput(lead.purchaseBudget, locale),
    rentBudget: formatPriceInput(lead.rentBudget, locale),
    propertyTypes: lead.propertyTypes,
    minBedrooms: lead.minBedrooms ?? 0,
    neighbourhoods: formatNeighbourhoods(lead.neighbourhoods),
  };
}

/**
 * Returns the phone and e-mail in their stored form, or null if blank. A phone that the app cannot
 * parse keeps its text, because the server's numbering data can be newer.
 */
export function parseContactFields(
  { phone, email }: Pick<LeadFormValues, 'phone' | 'email'>,
  countryCode: string
): Pick<Lead, 'phone' | 'email'> {
  return {
    phone: normalizePhone(phone, countryCode) ?? (phone.trim() || null),
    email: normalizeEmail(email) || null,
  };
}

/** A budget that the interest hides is null, whatever text its field still holds. */
export function parseLeadFields(
  values: LeadFormValues,
  agent: Agent
): Pick<Lead, keyof LeadFormValues> {
  function parseBudget(name: BudgetName): number | null {
    const isShown = BUDGET_NAMES[values.interest].includes(name);
    return isShown ? parsePrice(values[name], agent.currency) : null;
  }

  return {
    ...values,
    ...parseContactFields(values, agent.countryCode),
    name: values.name.trim(),
    notes: values.notes.trim(),
    purchaseBudget: parseBudget('purchaseBudget'),
    rentBudget: parseBudget('rentBudget'),
    minBedrooms: values.minBedrooms || null,
    neighbourhoods: parseNeighbourhoods(values.neighbourhoods),
  };
}
