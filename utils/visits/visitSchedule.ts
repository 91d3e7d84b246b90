import { addMinutes } from 'date-fns/addMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { getLocalDay, type LocalDay } from '../localDays';
import type { Visit } from '../records';

type VisitInterval = Pick<Visit, 'startAt' | 'durationMin'>;

export function getVisitEnd(visit: VisitInterval): Date {
  return addMinutes(visit.startAt, visit.durationMin);
}

export function sortVisitsByStart(visits: readonly Visit[]): Visit[] {
  return sortBy(visits, (visit) => Date.parse(visit.startAt));
}

/** Groups `visits` by the local day on which they start, each group in start order. */
export function groupVisitsByDay(visits: readonly Visit[]): Partial<Record<LocalDay, Visit[]>> {
  return groupBy(sortVisitsByStart(visits), (visit) => getLocalDay(new Date(visit.startAt)));
}

/** True if `visit` is still scheduled after its end time. */
export function needsStatusUpdate(visit: Visit, now: Date): boolean {
  return visit.status === 'scheduled' && getVisitEnd(visit) <= now;
}

/** Compares to the minute, because the time picker has no seconds. */
export function isStartInPast(start: Date, now: Date): boolean {
  return start < startOfMinute(now);
}

/**
 * Returns the other visits, at any property, that share time with `candidate`. Back-to-back and
 * cancelled visits do not overlap. An unsaved `candidate` has no id.
 */
export function findOverlappingVisits(
  candidate: VisitInterval & { id?: string; status: Visit['status'] },
  visits: readonly Visit[]
): Visit[] {
  if (candidate.status === 'cancelled') {
    return [];
  }
  const start = new Date(candidate.startAt);
  const end = getVisitEnd(candidate);
  const overlappingVisits = visits.filter(
    (visit) =>
      visit.id !== candidate.id &&
      visit.status !== 'cancelled' &&
      new Date(visit.startAt) < end &&
      getVisitEnd(visit) > start
  );
  return sortVisitsByStart(overlappingVisits);
}
