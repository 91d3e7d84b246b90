import { addLocalDays, getLocalDay, type LocalDay } from '../localDays';
import type { Visit } from '../records';
import { needsStatusUpdate, sortVisitsByStart } from './visitSchedule';

// Parsing 50,000 timestamps takes several frames, so these queries first compare `startAt` as
// text. It begins with the UTC date, which is at most one day from the local date.

/** Returns every visit that starts from `firstDay` to `lastDay`, and some on the adjacent days. */
export function findVisitsNearDays(
  visits: readonly Visit[],
  firstDay: LocalDay,
  lastDay: LocalDay
): Visit[] {
  const lowerBound = addLocalDays(firstDay, -1);
  const upperBound = getUpperBound(lastDay);
  return visits.filter(({ startAt }) => startAt >= lowerBound && startAt < upperBound);
}

/** Returns the visits that need a status update, the most recent first. */
export function findVisitsNeedingUpdate(visits: readonly Visit[], now: Date): Visit[] {
  const upperBound = getUpperBound(getLocalDay(now));
  const endedVisits = visits.filter(
    (visit) => visit.startAt < upperBound && needsStatusUpdate(visit, now)
  );
  return sortVisitsByStart(endedVisits).reverse();
}

/** Returns a text that sorts after every UTC timestamp of `day`. */
function getUpperBound(day: LocalDay): string {
  return addLocalDays(day, 2);
}
