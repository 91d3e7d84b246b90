/**
 * @jest-environment ./tests/support/timeZoneEnvironment.ts
 * @jest-environment-options {"timeZone": "America/Santiago"}
 */
import { addLocalDays, combineDayAndTime, getLocalDay, parseLocalDay } from './localDays';

const DAY_WITHOUT_MIDNIGHT = '2027-09-05';

it('round-trips a day that has no midnight', () => {
  expect(getLocalDay(parseLocalDay(DAY_WITHOUT_MIDNIGHT))).toBe(DAY_WITHOUT_MIDNIGHT);
});

it('keeps a time picked before the clock change at 10:00', () => {
  const start = combineDayAndTime(DAY_WITHOUT_MIDNIGHT, new Date('2027-09-01T10:00:00-04:00'));

  expect(start).toEqual(new Date('2027-09-05T10:00:00-03:00'));
});

it.each([
  ['2027-09-04', DAY_WITHOUT_MIDNIGHT],
  [DAY_WITHOUT_MIDNIGHT, '2027-09-06'],
])('adds one calendar day to %s', (day, expected) => {
  expect(addLocalDays(day, 1)).toBe(expected);
});
