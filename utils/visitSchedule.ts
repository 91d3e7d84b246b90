import { addMinutes } from 'date-fns/addMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { getLocalDay, type LocalDay } from './localDays';

interface VisitInterval {
  startAt: string;
  durationMin: number;
}

interface Visit extends VisitInterval {
  id: string;
  status: string;
}

export function getVisitEnd(visit: VisitInterval): Date {
  return addMinutes(visit.startAt, visit.durationMin);
}

export function sortVisitsByStart<T extends Visit>(visits: readonly T[]): T[] {
  return sortBy(visits, (visit) => Date.parse(visit.startAt));
}

/** Groups `visits` by the local day on which they start, each group in start order. */
export function groupVisitsByDay<T extends Visit>(
  visits: readonly T[]
): Partial<Record<LocalDay, T[]>> {
  return groupBy(sortVisitsByStart(visits), (visit) => getLocalDay(new Date(visit.startAt)));
}

/** True if `visit` is still scheduled after its end time. */
export function needsStatusUpdate(visit: Visit, now: Date): boolean {
  return visit.status === 'scheduled' && getVisitEnd(visit) < now;
}

/** Compares to the minute, because the time picker has no seconds. */
export function isStartInPast(start: Date, now: Date): boolean {
  return start < startOfMinute(now);
}

/**
 * Returns the other visits, at any property, that share time with `candidate`. Back-to-back and
 * cancelled visits do not overlap. An unsaved `candidate` has no id.
 */
export function findOverlappingVisits<T extends Visit>(
  candidate: VisitInterval & { id?: string; status: string },
  visits: readonly T[]
): T[] {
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
