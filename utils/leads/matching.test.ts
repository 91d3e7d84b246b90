import { buildLead, buildProperty } from '../../tests/support/builders';
import { findMatchingLeads, findMatchingProperties, matchLeadToProperty } from './matching';

const house = buildProperty({
  propertyType: 'house',
  transaction: 'both',
  salePrice: 500000,
  rentPrice: 3000,
  currency: 'BRL',
  bedrooms: 3,
  address: { neighbourhood: 'São Bento' },
});

function matchHouse(leadFields: object, propertyFields = {}) {
  const lead = buildLead({ interest: 'buy', ...leadFields });
  return matchLeadToProperty(lead, { ...house, ...propertyFields }, 'BRL');
}

describe('matchLeadToProperty', () => {
  it.each([
    ['purchaseBudget', { purchaseBudget: 500000 }],
    ['rentBudget', { interest: 'rent', rentBudget: 3000 }],
    ['propertyType', { propertyTypes: ['apartment', 'house'] }],
    ['bedrooms', { minBedrooms: 3 }],
    ['neighbourhood', { neighbourhoods: ['Lourdes', 'São Bento'] }],
  ])('gives the reason %s for %j', (reason, preferences) => {
    expect(matchHouse(preferences).reasons).toEqual([reason]);
  });

  it.each([
    { purchaseBudget: 499999.99 },
    { interest: 'rent', rentBudget: 2999 },
    { propertyTypes: ['apartment'] },
    { minBedrooms: 4 },
    { neighbourhoods: ['Bento'] },
  ])('rejects a property that fails only %j', (preference) => {
    expect(matchHouse({ propertyTypes: ['house'], minBedrooms: 2, ...preference })).toBeNull();
  });

  it('ignores case and accents in neighbourhoods', () => {
    expect(matchHouse({ neighbourhoods: ['sao  BENTO'] }).reasons).toEqual(['neighbourhood']);
  });

  it('rejects a lead without preferences', () => {
    expect(matchHouse({})).toBeNull();
  });

  it.each([
    ['buy', 'rent'],
    ['rent', 'sale'],
  ])('rejects the interest %s for the transaction %s', (interest, transaction) => {
    expect(matchHouse({ interest, minBedrooms: 2 }, { transaction })).toBeNull();
  });

  it('accepts an affordable rent when the sale price is over budget', () => {
    const match = matchHouse({ interest: 'both', purchaseBudget: 100000, rentBudget: 3000 });

    expect(match.reasons).toEqual(['rentBudget']);
  });

  it.each(['draft', 'inactive'])('rejects a property with the status %s', (status) => {
    expect(matchHouse({ minBedrooms: 2 }, { status })).toBeNull();
  });

  it.each([1, 900000])('does not compare the budget %d with another currency', (purchaseBudget) => {
    const match = matchHouse({ purchaseBudget, minBedrooms: 2 }, { currency: 'USD' });

    expect(match).toMatchObject({ reasons: ['bedrooms'], hasUncomparedBudget: true });
  });

  it('rejects a price in another currency when the budget is the only preference', () => {
    expect(matchHouse({ purchaseBudget: 900000 }, { currency: 'USD' })).toBeNull();
  });
});

describe('findMatchingProperties', () => {
  it('returns only the properties that match', () => {
    const lead = buildLead({ interest: 'buy', propertyTypes: ['house'] });
    const land = buildProperty({ propertyType: 'land' });

    const matches = findMatchingProperties(lead, [land, house], 'BRL');

    expect(matches.map((match) => match.property)).toEqual([house]);
  });
});

describe('findMatchingLeads', () => {
  it('puts the lead with the most reasons first', () => {
    const oneReasonLead = buildLead({ minBedrooms: 2 });
    const twoReasonLead = buildLead({ minBedrooms: 2, propertyTypes: ['house'] });

    const matches = findMatchingLeads(house, [oneReasonLead, twoReasonLead], 'BRL');

    expect(matches.map((match) => match.lead)).toEqual([twoReasonLead, oneReasonLead]);
  });

  it.each(['won', 'lost'])('omits a %s lead', (status) => {
    expect(findMatchingLeads(house, [buildLead({ status, minBedrooms: 2 })], 'BRL')).toEqual([]);
  });
});
