import { buildLead } from '../../tests/support/builders';
import { searchLeads } from './leadSearch';

const joao = buildLead({ name: 'João', phone: '+5531988887777', email: 'jc@example.com' });
const sofia = buildLead({ name: 'Sofía', phone: '+5491123456789', email: null });

it.each([
  ['name', 'joao'],
  ['e-mail', 'JC@example'],
  ['phone fragment', '98888-77'],
  ['phone without its last digit, which is itself a valid number', '(31) 98888-777'],
  ['phone without the ninth digit', '+55 31 8888-7777'],
])('finds a lead by %s', (_field, query) => {
  expect(searchLeads([joao, sofia], query, 'BR')).toEqual([joao]);
});

it('finds a phone whose national form has digits that E.164 omits', () => {
  expect(searchLeads([joao, sofia], '011 15-2345-6789', 'AR')).toEqual([sofia]);
});

it('does not match a missing field as text', () => {
  expect(searchLeads([sofia], 'null', 'AR')).toEqual([]);
});
