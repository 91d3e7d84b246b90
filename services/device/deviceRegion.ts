import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceRegion } from './deviceServices';

const COUNTRY_CODE_PATTERN = /^[A-Z]{2}$/;

export function getDeviceRegion(): DeviceRegion {
  const [{ languageTag, regionCode, currencyCode }] = getLocales();
  const [{ timeZone }] = getCalendars();
  // A region can also be a UN M.49 area, such as 419 (Latin America), which has no currency.
  const isCountry = regionCode !== null && COUNTRY_CODE_PATTERN.test(regionCode);

  return {
    locale: languageTag,
    countryCode: isCountry ? regionCode : null,
    currency: isCountry ? currencyCode : null,
    timeZone,
  };
}
