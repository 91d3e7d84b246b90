import partition from 'lodash/partition';

import type { ListGroup } from '../groupedList';
import type { LocalDay } from '../localDays';
import type { Lead } from '../records';
import { findDueFollowUps, needsFollowUp } from './followUps';

export type LeadGroup = ListGroup<'followUps' | 'enquiries' | 'others', Lead>;

/** Puts due follow-ups first and unread enquiries next; the other leads keep their order. */
export function groupLeadsByUrgency(
  leads: readonly Lead[],
  unreadCountsByLeadId: ReadonlyMap<string, number>,
  today: LocalDay
): LeadGroup[] {
  const [leadsWithEnquiry, otherLeads] = partition(
    leads.filter((lead) => !needsFollowUp(lead, today)),
    (lead) => unreadCountsByLeadId.has(lead.id)
  );
  return [
    { name: 'followUps', items: findDueFollowUps(leads, today) },
    { name: 'enquiries', items: leadsWithEnquiry },
    { name: 'others', items: otherLeads },
  ];
}
