import type { TFunction } from 'i18next';
import compact from 'lodash/compact';

import { formatLocalDate } from '../dateFormat';
import type { Visit } from '../records';
import type { DayAgenda } from './calendarMonth';
import { getVisitEnd } from './visitSchedule';

export function formatVisitTimeRange(visit: Visit, locale: string): string {
  const startTime = formatLocalDate(new Date(visit.startAt), 'time', locale);
  const endTime = formatLocalDate(getVisitEnd(visit), 'time', locale);
  return `${startTime} – ${endTime}`;
}

/** Returns a text such as "2 visits, 1 follow-up", or "" for an empty day. */
export function formatAgendaCounts(
  { visits, followUps }: DayAgenda,
  t: TFunction<'calendar'>
): string {
  return compact([
    visits.length > 0 && t('visitCount', { count: visits.length }),
    followUps.length > 0 && t('followUpCount', { count: followUps.length }),
  ]).join(', ');
}
