import memoize from 'lodash/memoize';
import orderBy from 'lodash/orderBy';

import type { Lead, Property } from '../records';
import { normalizeSearchText } from '../search';

const MATCH_REASONS = [
  'purchaseBudget',
  'rentBudget',
  'neighbourhood',
  'propertyType',
  'bedrooms',
] as const;

/** A preference of the lead that the property meets. */
export type MatchReason = (typeof MATCH_REASONS)[number];

export interface Match {
  lead: Lead;
  property: Property;
  reasons: MatchReason[];
  /** True if a budget applies but the property is priced in another currency. */
  hasUncomparedBudget: boolean;
}

type CheckResult = 'met' | 'failed' | 'unspecified' | 'incomparable';

// Many leads name the same few neighbourhoods.
const getNeighbourhoodKey = memoize(normalizeSearchText);

export function hasPreferences(lead: Lead): boolean {
  return (
    lead.purchaseBudget !== null ||
    lead.rentBudget !== null ||
    lead.neighbourhoods.length > 0 ||
    lead.propertyTypes.length > 0 ||
    Boolean(lead.minBedrooms)
  );
}

function checkBudget(
  budget: number | null,
  price: number | null,
  isSameCurrency: boolean
): CheckResult {
  if (budget === null || price === null) {
    return 'unspecified';
  }
  if (!isSameCurrency) {
    return 'incomparable';
  }
  return price <= budget ? 'met' : 'failed';
}

function checkPurchase(lead: Lead, property: Property, budgetCurrency: string): CheckResult {
  if (lead.interest === 'rent' || property.transaction === 'rent') {
    return 'failed';
  }
  return checkBudget(lead.purchaseBudget, property.salePrice, property.currency === budgetCurrency);
}

function checkRent(lead: Lead, property: Property, budgetCurrency: string): CheckResult {
  if (lead.interest === 'buy' || property.transaction === 'sale') {
    return 'failed';
  }
  return checkBudget(lead.rentBudget, property.rentPrice, property.currency === budgetCurrency);
}

function checkNeighbourhood(lead: Lead, property: Property): CheckResult {
  if (lead.neighbourhoods.length === 0) {
    return 'unspecified';
  }
  const propertyKey = getNeighbourhoodKey(property.address.neighbourhood);
  const isListed = lead.neighbourhoods.some((name) => getNeighbourhoodKey(name) === propertyKey);
  return isListed ? 'met' : 'failed';
}

function checkPropertyType(lead: Lead, property: Property): CheckResult {
  if (lead.propertyTypes.length === 0) {
    return 'unspecified';
  }
  return lead.propertyTypes.includes(property.propertyType) ? 'met' : 'failed';
}

function checkBedrooms(lead: Lead, property: Property): CheckResult {
  if (!lead.minBedrooms) {
    return 'unspecified';
  }
  return property.bedrooms >= lead.minBedrooms ? 'met' : 'failed';
}

/**
 * Returns a match if `property` is active, meets at least one preference of `lead` and fails none.
 * Either a purchase or a rental may qualify. Budgets are in `budgetCurrency` and are never compared
 * with a price in another currency.
 */
export function matchLeadToProperty(
  lead: Lead,
  property: Property,
  budgetCurrency: string
): Match | null {
  const results: Record<MatchReason, CheckResult> = {
    purchaseBudget: checkPurchase(lead, property, budgetCurrency),
    rentBudget: checkRent(lead, property, budgetCurrency),
    neighbourhood: checkNeighbourhood(lead, property),
    propertyType: checkPropertyType(lead, property),
    bedrooms: checkBedrooms(lead, property),
  };
  const transactionResults = [results.purchaseBudget, results.rentBudget];
  const featureResults = [results.neighbourhood, results.propertyType, results.bedrooms];
  const reasons = MATCH_REASONS.filter((reason) => results[reason] === 'met');

  const isMatch =
    property.status === 'active' &&
    transactionResults.some((result) => result !== 'failed') &&
    !featureResults.includes('failed') &&
    reasons.length > 0;
  if (!isMatch) {
    return null;
  }
  const hasUncomparedBudget = transactionResults.includes('incomparable');
  return { lead, property, reasons, hasUncomparedBudget };
}

function rankMatches(results: (Match | null)[]): Match[] {
  const matches = results.filter((match) => match !== null);
  return orderBy(matches, (match) => match.reasons.length, 'desc');
}

/** Returns the matches of `lead`, those with the most reasons first. */
export function findMatchingProperties(
  lead: Lead,
  properties: readonly Property[],
  budgetCurrency: string
): Match[] {
  return rankMatches(
    properties.map((property) => matchLeadToProperty(lead, property, budgetCurrency))
  );
}

/** Returns the matches of `property` among open leads, those with the most reasons first. */
export function findMatchingLeads(
  property: Property,
  leads: readonly Lead[],
  budgetCurrency: string
): Match[] {
  const openLeads = leads.filter((lead) => lead.status !== 'won' && lead.status !== 'lost');
  return rankMatches(openLeads.map((lead) => matchLeadToProperty(lead, property, budgetCurrency)));
}
