import times from 'lodash/times';
import { LocaleConfig } from 'react-native-calendars';

const MONTH_COUNT = 12;

/** Translates the month name that the calendar library announces to screen readers. */
export function setCalendarLocale(locale: string): void {
  const formatter = new Intl.DateTimeFormat(locale, { month: 'long' });
  const monthNames = times(MONTH_COUNT, (month) => formatter.format(new Date(2000, month, 15)));
  // The entry with the empty key holds the library's defaults.
  LocaleConfig.locales[locale] = { ...LocaleConfig.locales[''], monthNames };
  LocaleConfig.defaultLocale = locale;
}
