import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import type { LocalDay } from '../localDays';
import type { Lead } from '../records';

export type FollowUpState = 'overdue' | 'due' | 'upcoming';

export function getFollowUpState(followUpOn: LocalDay, today: LocalDay): FollowUpState {
  if (followUpOn === today) {
    return 'due';
  }
  return followUpOn < today ? 'overdue' : 'upcoming';
}

/** True from the follow-up day onwards, in any status: agents also follow up won and lost leads. */
export function needsFollowUp(lead: Lead, today: LocalDay): boolean {
  return lead.followUpOn !== null && lead.followUpOn <= today;
}

/** Returns the due and overdue leads, the longest overdue first. */
export function findDueFollowUps(leads: readonly Lead[], today: LocalDay): Lead[] {
  const dueLeads = leads.filter((lead) => needsFollowUp(lead, today));
  return sortBy(dueLeads, (lead) => lead.followUpOn);
}

export function groupFollowUpsByDay(leads: readonly Lead[]): Partial<Record<LocalDay, Lead[]>> {
  const leadsWithFollowUp = leads.filter((lead) => lead.followUpOn !== null);
  return groupBy(leadsWithFollowUp, (lead) => lead.followUpOn);
}
