/**
 * @jest-environment ./tests/support/timeZoneEnvironment.ts
 * @jest-environment-options {"timeZone": "America/Sao_Paulo"}
 */
import { buildLead, buildVisit } from '../../tests/support/builders';
import {
  buildMonthAgenda,
  getDayAfterMonthChange,
  getFirstWeekday,
  groupCalendarFollowUps,
} from './calendarMonth';

const TODAY = '2027-03-10';

function buildMarchAgenda({ visits = [], leads = [] }) {
  return buildMonthAgenda('2027-03-01', visits, groupCalendarFollowUps(leads, TODAY));
}

describe('buildMonthAgenda', () => {
  it('includes a visit on the last evening, whose UTC date is in the next month', () => {
    const visit = buildVisit({ startAt: '2027-04-01T02:30:00Z' });

    expect(buildMarchAgenda({ visits: [visit] })['2027-03-31'].visits).toEqual([visit]);
  });

  it('excludes a visit on the last evening of the previous month', () => {
    const agenda = buildMarchAgenda({ visits: [buildVisit({ startAt: '2027-03-01T02:30:00Z' })] });

    expect(Object.values(agenda).flatMap((day) => day.visits)).toEqual([]);
  });

  it.each(['2027-03-02', TODAY])('lists a follow-up that was due on 2 March on %s', (day) => {
    const lead = buildLead({ followUpOn: '2027-03-02' });

    expect(buildMarchAgenda({ leads: [lead] })[day].followUps).toEqual([lead]);
  });
});

describe('getDayAfterMonthChange', () => {
  it('selects the first day of a shorter month', () => {
    expect(getDayAfterMonthChange('2027-01-31', 1, TODAY)).toBe('2027-02-01');
  });

  it('selects today in the current month', () => {
    expect(getDayAfterMonthChange('2027-04-01', -1, TODAY)).toBe(TODAY);
  });
});

it.each([
  ['BR', 0],
  ['ES', 1],
])('starts the week in %s on weekday %d', (countryCode, expected) => {
  expect(getFirstWeekday(countryCode)).toBe(expected);
});
