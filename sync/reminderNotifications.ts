import { getFixedT } from 'i18next';
import compact from 'lodash/compact';

import type { LocalNotification } from '../services/device/deviceServices';
import { formatLocalDate } from '../utils/dateFormat';
import { getFormatLocale } from '../utils/languages';
import { getAgent, type RecordMaps } from '../utils/recordMaps';
import { planReminders, type Reminder } from '../utils/visits/reminderPlan';

/** Returns the planned reminders as notifications in the agent's language. */
export function buildReminderNotifications(records: RecordMaps, now: Date): LocalNotification[] {
  const visits = [...records.visit.values()];
  const leads = [...records.lead.values()];
  return planReminders({ visits, leads }, now).map((reminder) => ({
    ...formatReminder(reminder, records),
    triggerAt: reminder.triggerAt,
    target: { recordType: reminder.recordType, recordId: reminder.record.id },
  }));
}

function formatReminder(
  reminder: Reminder,
  records: RecordMaps
): Pick<LocalNotification, 'title' | 'body'> {
  const { locale, countryCode } = getAgent(records);
  const t = getFixedT(locale, 'reminders');
  if (reminder.recordType === 'lead') {
    return { title: t('followUpTitle', { name: reminder.record.name }), body: t('followUpBody') };
  }
  const { startAt, propertyId, leadId } = reminder.record;
  const time = formatLocalDate(new Date(startAt), 'time', getFormatLocale(locale, countryCode));
  const propertyTitle = propertyId && records.property.get(propertyId)?.title;
  const leadName = leadId && records.lead.get(leadId)?.name;
  return { title: t('visitTitle', { time }), body: compact([propertyTitle, leadName]).join(' · ') };
}
