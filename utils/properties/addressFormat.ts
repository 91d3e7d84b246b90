import compact from 'lodash/compact';

import type { Address } from '../records';

const NUMBER_FIRST_COUNTRY_CODES = [
  'AU',
  'CA',
  'FR',
  'GB',
  'IE',
  'IN',
  'NZ',
  'PH',
  'SG',
  'US',
  'ZA',
];

export function formatLocation({ neighbourhood, city }: Address): string {
  return compact([neighbourhood, city]).join(', ');
}

export function formatFullAddress(address: Address, countryCode: string): string {
  const { street, number, state, postalCode } = address;
  const streetLine = NUMBER_FIRST_COUNTRY_CODES.includes(countryCode)
    ? compact([number, street]).join(' ')
    : compact([street, number]).join(', ');
  return compact([streetLine, formatLocation(address), state, postalCode]).join(', ');
}
