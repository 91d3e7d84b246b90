import { buildAgent, buildLead } from '../../tests/support/builders';
import { buildLeadFormValues, EMPTY_LEAD_FORM_VALUES, parseLeadFields } from './leadFormValues';

it.each(['en-US', 'pt-BR'])('round-trips a lead through the form in %s', (locale) => {
  const lead = buildLead({
    email: 'joao@example.com',
    interest: 'both',
    purchaseBudget: 150000,
    rentBudget: 2500.5,
    minBedrooms: 2,
    neighbourhoods: ['Savassi', 'São Bento'],
  });

  const fields = parseLeadFields(buildLeadFormValues(lead, 'BR', locale), buildAgent());

  expect(lead).toMatchObject(fields);
});

it('stores blank optional fields as null', () => {
  const fields = parseLeadFields(EMPTY_LEAD_FORM_VALUES, buildAgent());

  expect(fields).toMatchObject({
    phone: null,
    email: null,
    purchaseBudget: null,
    minBedrooms: null,
  });
});

it('drops a budget that the interest hides', () => {
  const values = { ...EMPTY_LEAD_FORM_VALUES, interest: 'rent', purchaseBudget: '500000' };

  expect(parseLeadFields(values, buildAgent()).purchaseBudget).toBeNull();
});

it('keeps a stored phone that the app cannot parse', () => {
  const values = { ...EMPTY_LEAD_FORM_VALUES, phone: '+999 1234 5678' };

  expect(parseLeadFields(values, buildAgent()).phone).toBe('+999 1234 5678');
});
