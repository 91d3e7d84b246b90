import { addHours } from 'date-fns/addHours';
import times from 'lodash/times';

import { buildLead, buildVisit } from '../../tests/support/builders';
import { planReminders } from './reminderPlan';

const NOW = new Date('2027-03-10T12:00');

function planTriggers({ visits = [], leads = [] }) {
  return planReminders({ visits, leads }, NOW).map((reminder) => reminder.triggerAt);
}

function buildVisitAt(localTime, fields = {}) {
  return buildVisit({ startAt: new Date(localTime).toISOString(), ...fields });
}

it('plans a reminder an hour before a visit', () => {
  const visits = [buildVisitAt('2027-03-10T15:00')];

  expect(planTriggers({ visits })).toEqual([new Date('2027-03-10T14:00')]);
});

it('plans a reminder ten minutes before a visit that was booked within the hour', () => {
  const visits = [buildVisitAt('2027-03-10T12:30', { updatedAt: NOW.toISOString() })];

  expect(planTriggers({ visits })).toEqual([new Date('2027-03-10T12:20')]);
});

it('does not repeat the reminder of a visit after it has fired', () => {
  expect(planTriggers({ visits: [buildVisitAt('2027-03-10T12:30')] })).toEqual([]);
});

it.each(['done', 'no_show', 'cancelled'])('skips a visit with status %s', (status) => {
  expect(planTriggers({ visits: [buildVisitAt('2027-03-10T15:00', { status })] })).toEqual([]);
});

it('plans a follow-up reminder at 09:00 on its day', () => {
  const leads = [buildLead({ followUpOn: '2027-03-11' })];

  expect(planTriggers({ leads })).toEqual([new Date('2027-03-11T09:00')]);
});

it.each([null, '2027-03-09', '2027-03-10'])('skips a lead whose followUpOn is %s', (followUpOn) => {
  expect(planTriggers({ leads: [buildLead({ followUpOn })] })).toEqual([]);
});

it('keeps the nearest 50 reminders across visits and follow-ups', () => {
  const visits = times(60, (index) => buildVisitAt(addHours('2027-03-12T08:00', index)));
  const lead = buildLead({ followUpOn: '2027-03-11' });

  const reminders = planReminders({ visits: [...visits].reverse(), leads: [lead] }, NOW);

  expect(reminders.map((reminder) => reminder.record)).toEqual([lead, ...visits.slice(0, 49)]);
});
