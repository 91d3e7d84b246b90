import { getCountries, getExampleNumber } from 'libphonenumber-js/max';
import mobileExamples from 'libphonenumber-js/mobile/examples';

import phoneCases from '../server/tests/fixtures/phone_numbers.json';
import { formatPhone, normalizePhone } from './phone';

describe('normalizePhone', () => {
  it.each(phoneCases)(
    'converts "$input" in $countryCode to $expected',
    ({ input, countryCode, expected }) => {
      expect(normalizePhone(input, countryCode)).toBe(expected);
    }
  );

  it('accepts an international number in a region without a numbering plan', () => {
    expect(normalizePhone('+55 31 98888-7777', 'AQ')).toBe('+5531988887777');
  });
});

describe('formatPhone', () => {
  it('uses the national format in the country of the number', () => {
    expect(formatPhone('+5531988887777', 'BR')).toBe('(31) 98888-7777');
  });

  it('uses the international format in another country', () => {
    expect(formatPhone('+5531988887777', 'MX')).toBe('+55 31 98888 7777');
  });

  it('round-trips a mobile number of every country', () => {
    const failedCountries = getCountries().filter((countryCode) => {
      const phone = getExampleNumber(countryCode, mobileExamples).number;
      return normalizePhone(formatPhone(phone, countryCode), countryCode) !== phone;
    });

    expect(failedCountries).toEqual([]);
  });
});
