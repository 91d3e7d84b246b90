import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';

const BRAZIL_EIGHT_DIGIT_MOBILE = /^\+55(\d{2})([6-9]\d{7})$/;
const MEXICO_PREFIXED_MOBILE = /^\+521(\d{10})$/;
/** Ends like "98888-777": a nine-digit mobile that lacks a digit, not an eight-digit one. */
const BRAZIL_TRUNCATED_MOBILE = /\b9\d{4}\D\d{3}\D*$/;

/** Adds Brazil's ninth digit or drops Mexico's 1: WhatsApp still shows the retired forms. */
function convertLegacyMobile(phoneNumber: PhoneNumber): PhoneNumber | undefined {
  return parsePhoneNumberFromString(
    phoneNumber.number
      .replace(BRAZIL_EIGHT_DIGIT_MOBILE, '+55 $1 9$2')
      .replace(MEXICO_PREFIXED_MOBILE, '+52 $1')
  );
}

/**
 * Returns `text` in E.164 format, or null if it is not a valid number. `countryCode` is the
 * ISO 3166 region assumed for a number without a calling code.
 */
export function normalizePhone(text: string, countryCode: string): string | null {
  const defaultCountry = isSupportedCountry(countryCode) ? countryCode : undefined;
  // The parser stops at a tab or a narrow no-break space, which pasted numbers contain.
  const parsedNumber = parsePhoneNumberFromString(text.replace(/\s/g, ' '), defaultCountry);
  if (parsedNumber?.countryCallingCode === '55' && BRAZIL_TRUNCATED_MOBILE.test(text)) {
    return null;
  }
  const phoneNumber = parsedNumber && convertLegacyMobile(parsedNumber);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Formats an E.164 `phone` nationally if it belongs to `countryCode`, else internationally. */
export function formatPhone(phone: string, countryCode: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) {
    return phone;
  }
  return phoneNumber.format(phoneNumber.country === countryCode ? 'NATIONAL' : 'INTERNATIONAL');
}
