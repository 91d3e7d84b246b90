import { formatFullAddress } from './addressFormat';

const ADDRESS = {
  street: 'Oak Lane',
  number: '12',
  neighbourhood: '',
  city: 'Austin',
  state: '',
  postalCode: '',
};

it.each([
  ['US', '12 Oak Lane, Austin'],
  ['BR', 'Oak Lane, 12, Austin'],
])('places the house number as in %s', (countryCode, expectedText) => {
  expect(formatFullAddress(ADDRESS, countryCode)).toBe(expectedText);
});
