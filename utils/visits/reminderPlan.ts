import { setHours } from 'date-fns/setHours';
import { subMinutes } from 'date-fns/subMinutes';
import sortBy from 'lodash/sortBy';

import { getLocalDay, parseLocalDay } from '../localDays';
import type { Lead, Visit } from '../records';

// iOS keeps at most 64 pending notifications.
const MAX_REMINDER_COUNT = 50;
const VISIT_NOTICE_MIN = 60;
const SHORT_VISIT_NOTICE_MIN = 10;
const FOLLOW_UP_HOUR = 9;

export type Reminder =
  | { recordType: 'visit'; record: Visit; triggerAt: Date }
  | { recordType: 'lead'; record: Lead; triggerAt: Date };

/** Returns the nearest reminders after `now`, in trigger order. */
export function planReminders(
  { visits, leads }: { visits: readonly Visit[]; leads: readonly Lead[] },
  now: Date
): Reminder[] {
  const reminders = [...planVisitReminders(visits), ...planFollowUpReminders(leads, now)];
  const futureReminders = reminders.filter(({ triggerAt }) => triggerAt > now);
  return sortBy(futureReminders, ({ triggerAt }) => triggerAt.getTime()).slice(
    0,
    MAX_REMINDER_COUNT
  );
}

function planVisitReminders(visits: readonly Visit[]): Reminder[] {
  return visits
    .filter((visit) => visit.status === 'scheduled')
    .map((visit) => ({ recordType: 'visit', record: visit, triggerAt: getVisitTrigger(visit) }));
}

/** A visit that was saved after its usual reminder time gets a reminder at short notice. */
function getVisitTrigger({ startAt, updatedAt }: Visit): Date {
  const usualTrigger = subMinutes(startAt, VISIT_NOTICE_MIN);
  return new Date(updatedAt) < usualTrigger
    ? usualTrigger
    : subMinutes(startAt, SHORT_VISIT_NOTICE_MIN);
}

function planFollowUpReminders(leads: readonly Lead[], now: Date): Reminder[] {
  const today = getLocalDay(now);
  const reminders: Reminder[] = [];
  for (const lead of leads) {
    if (lead.followUpOn !== null && lead.followUpOn >= today) {
      const triggerAt = setHours(parseLocalDay(lead.followUpOn), FOLLOW_UP_HOUR);
      reminders.push({ recordType: 'lead', record: lead, triggerAt });
    }
  }
  return reminders;
}
