/**
 * @jest-environment ./tests/support/timeZoneEnvironment.ts
 * @jest-environment-options {"timeZone": "America/Sao_Paulo"}
 */
import { formatLocalDate, formatLocalDay } from './dateFormat';

const LOCAL_EVENING = new Date('2027-03-11T00:30:00Z');

it('formats a time in the time zone of the device', () => {
  expect(formatLocalDate(LOCAL_EVENING, 'time', 'pt-BR')).toBe('21:30');
});

it.each([
  ['en-US', 'Wednesday, March 10'],
  ['pt-BR', 'quarta-feira, 10 de março'],
  ['es-MX', 'miércoles, 10 de marzo'],
])('formats the local day in %s', (locale, expected) => {
  expect(formatLocalDate(LOCAL_EVENING, 'longWeekdayDate', locale)).toBe(expected);
});

it('names the weekday of a day in the current year', () => {
  expect(formatLocalDay('2027-03-10', '2027-01-08', 'en-US')).toBe('Wed, Mar 10');
});

it('names the year of a day in another year', () => {
  expect(formatLocalDay('2028-03-10', '2027-01-08', 'en-US')).toBe('Mar 10, 2028');
});
