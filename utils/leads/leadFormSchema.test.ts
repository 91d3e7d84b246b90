import times from 'lodash/times';

import { buildAgent } from '../../tests/support/builders';
import { createLeadFormSchema } from './leadFormSchema';
import { EMPTY_LEAD_FORM_VALUES } from './leadFormValues';

const VALID_VALUES = { ...EMPTY_LEAD_FORM_VALUES, name: 'João', phone: '(31) 98888-7777' };

function getInvalidFields(changes: object, initialValues = EMPTY_LEAD_FORM_VALUES) {
  const schema = createLeadFormSchema(initialValues, buildAgent());
  const { error } = schema.safeParse({ ...VALID_VALUES, ...changes });
  return error?.issues.map((issue) => issue.path[0]) ?? [];
}

it('accepts an e-mail instead of a phone', () => {
  expect(getInvalidFields({ phone: '', email: ' Joao@Example.com' })).toEqual([]);
});

it.each([
  ['a blank name', { name: '  ' }],
  ['a blank phone without an e-mail', { phone: ' ' }],
  ['an incomplete e-mail', { email: 'joao@example' }],
  ['a malformed budget', { purchaseBudget: '12abc' }],
  ['a budget of zero', { purchaseBudget: '0' }],
  ['a budget above the maximum price', { purchaseBudget: '2000000000000' }],
  ['notes of 5,001 characters', { notes: 'a'.repeat(5001) }],
  ['51 neighbourhoods', { neighbourhoods: times(51).join(',') }],
  ['a neighbourhood of 121 characters', { neighbourhoods: 'a'.repeat(121) }],
])('rejects %s', (_description, changes) => {
  expect(getInvalidFields(changes)).toEqual(Object.keys(changes));
});

it('ignores a malformed budget that the interest hides', () => {
  expect(getInvalidFields({ interest: 'rent', purchaseBudget: '12abc' })).toEqual([]);
});

it('accepts an unedited e-mail that only the server considers valid', () => {
  const initialValues = { ...VALID_VALUES, email: 'ana&joao@example.com' };

  expect(getInvalidFields(initialValues, initialValues)).toEqual([]);
});
