import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day in the device's time zone, as YYYY-MM-DD. String order is date order. */
export type LocalDay = string;

export function getLocalDay(date: Date): LocalDay {
  return formatISO(date, { representation: 'date' });
}

/** Returns local noon of `day`, because a daylight saving change can skip midnight. */
export function parseLocalDay(day: LocalDay): Date {
  return parseISO(`${day}T12:00`);
}

export function addLocalDays(day: LocalDay, dayCount: number): LocalDay {
  return getLocalDay(addDays(parseLocalDay(day), dayCount));
}

/** Returns the instant on `day` that has the local hours and minutes of `time`. */
export function combineDayAndTime(day: LocalDay, time: Date): Date {
  const date = parseLocalDay(day);
  date.setHours(time.getHours(), time.getMinutes());
  return date;
}
