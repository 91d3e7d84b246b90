import { formatDate } from './dateFormat';
import type { Visit } from './records';
import { getVisitEnd } from './visitSchedule';

export function formatVisitTimeRange(visit: Visit, locale: string): string {
  const startTime = formatDate(new Date(visit.startAt), 'time', locale);
  const endTime = formatDate(getVisitEnd(visit), 'time', locale);
  return `${startTime} – ${endTime}`;
}
