/**
 * @jest-environment ./tests/support/timeZoneEnvironment.ts
 * @jest-environment-options {"timeZone": "America/Sao_Paulo"}
 */
import { addLocalDays, combineDayAndTime, getLocalDay, parseLocalDay } from './localDays';

it('assigns 21:30 to the local day although the UTC day has changed', () => {
  expect(getLocalDay(new Date('2027-03-11T00:30:00Z'))).toBe('2027-03-10');
});

it('parses a day as a local date', () => {
  expect(parseLocalDay('2027-03-10').getDate()).toBe(10);
});

it('combines a day with the hours and minutes of a time on another day', () => {
  const start = combineDayAndTime('2027-03-10', new Date('2027-01-08T21:30:45'));

  expect(start.toISOString()).toBe('2027-03-11T00:30:00.000Z');
});

it('adds days across the end of a year', () => {
  expect(addLocalDays('2027-12-28', 7)).toBe('2028-01-04');
});
