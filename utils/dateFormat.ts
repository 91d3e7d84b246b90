import { parseLocalDay, type LocalDay } from './localDays';

const DATE_STYLES = {
  /** 9:30 PM */
  time: { hour: 'numeric', minute: '2-digit' },
  /** Mar 10 */
  monthDay: { month: 'short', day: 'numeric' },
  /** March 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Mar 10, 2027 */
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Mar 10, 2027, 9:30 PM */
  dateTime: { year: 'numeric', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
  /** Wed, Mar 10 */
  shortWeekdayDate: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Wednesday, March 10 */
  longWeekdayDate: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Wed */
  weekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const formatterCache = new Map<string, Intl.DateTimeFormat>();

/** Formats `date` in the device's time zone. */
export function formatLocalDate(date: Date, style: DateStyle, locale: string): string {
  // A formatter keeps the time zone it was built in; the offset replaces it after a zone change.
  const cacheKey = `${locale} ${style} ${date.getTimezoneOffset()}`;
  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(locale, DATE_STYLES[style]);
    formatterCache.set(cacheKey, formatter);
  }
  return formatter.format(date);
}

/** Formats `day` with its weekday in the year of `today`, and with its year otherwise. */
export function formatLocalDay(day: LocalDay, today: LocalDay, locale: string): string {
  const date = parseLocalDay(day);
  const isCurrentYear = date.getFullYear() === parseLocalDay(today).getFullYear();
  return formatLocalDate(date, isCurrentYear ? 'shortWeekdayDate' : 'date', locale);
}
