import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';
import times from 'lodash/times';

import { findDueFollowUps, groupFollowUpsByDay } from '../leads/followUps';
import { addLocalDays, getLocalDay, parseLocalDay, type LocalDay } from '../localDays';
import type { Lead, Visit } from '../records';
import { findVisitsNearDays } from './visitQueries';
import { groupVisitsByDay } from './visitSchedule';

const SUNDAY = 0;
const MONDAY = 1;

const SUNDAY_FIRST_COUNTRY_CODES =
  'BR BZ CA CO DO GT HK HN IL IN JM JP KE KR MX MZ NI PA PE PH PR PY SG SV US VE ZA'.split(' ');

export interface DayAgenda {
  visits: readonly Visit[];
  followUps: readonly Lead[];
}

/** Has an entry for every day of one month. */
export type MonthAgenda = Record<LocalDay, DayAgenda>;

type FollowUpsByDay = Partial<Record<LocalDay, Lead[]>>;

export function getFirstWeekday(countryCode: string): number {
  return SUNDAY_FIRST_COUNTRY_CODES.includes(countryCode) ? SUNDAY : MONDAY;
}

export function getMonthStart(day: LocalDay): LocalDay {
  return getLocalDay(setDate(parseLocalDay(day), 1));
}

/** The day to select `monthCount` months from `day`: today in its month, else the first day. */
export function getDayAfterMonthChange(
  day: LocalDay,
  monthCount: number,
  today: LocalDay
): LocalDay {
  const monthStart = getMonthStart(getLocalDay(addMonths(parseLocalDay(day), monthCount)));
  return monthStart === getMonthStart(today) ? today : monthStart;
}

/** An overdue follow-up is listed on its own day and on `today`. */
export function groupCalendarFollowUps(leads: readonly Lead[], today: LocalDay): FollowUpsByDay {
  return { ...groupFollowUpsByDay(leads), [today]: findDueFollowUps(leads, today) };
}

export function buildMonthAgenda(
  monthStart: LocalDay,
  visits: readonly Visit[],
  followUpsByDay: FollowUpsByDay
): MonthAgenda {
  const dayCount = getDaysInMonth(parseLocalDay(monthStart));
  const monthEnd = addLocalDays(monthStart, dayCount - 1);
  const visitsByDay = groupVisitsByDay(findVisitsNearDays(visits, monthStart, monthEnd));

  return Object.fromEntries(
    times(dayCount, (dayIndex) => {
      const day = addLocalDays(monthStart, dayIndex);
      return [day, { visits: visitsByDay[day] ?? [], followUps: followUpsByDay[day] ?? [] }];
    })
  );
}
