/**
 * @jest-environment ./tests/support/timeZoneEnvironment.ts
 * @jest-environment-options {"timeZone": "Pacific/Auckland"}
 */
import { buildVisit } from '../../tests/support/builders';
import { findVisitsNearDays, findVisitsNeedingUpdate } from './visitQueries';

function buildVisitAt(localTime) {
  return buildVisit({ startAt: new Date(localTime).toISOString() });
}

it('finds a morning visit whose UTC date is the previous day', () => {
  const visit = buildVisitAt('2027-03-01T08:00');

  expect(findVisitsNearDays([visit], '2027-03-01', '2027-03-31')).toEqual([visit]);
});

it('skips the visits of other months', () => {
  const visits = [buildVisitAt('2027-02-20T08:00'), buildVisitAt('2027-04-10T08:00')];

  expect(findVisitsNearDays(visits, '2027-03-01', '2027-03-31')).toEqual([]);
});

it('lists the visits that need an update, the most recent first', () => {
  const oldVisit = buildVisitAt('2027-01-05T08:00');
  const recentVisit = buildVisitAt('2027-03-10T08:00');
  const visits = [oldVisit, recentVisit, buildVisitAt('2027-03-10T15:00')];

  expect(findVisitsNeedingUpdate(visits, new Date('2027-03-10T12:00'))).toEqual([
    recentVisit,
    oldVisit,
  ]);
});
