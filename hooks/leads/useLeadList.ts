import countBy from 'lodash/countBy';
import { useMemo } from 'react';

import { groupLeadsByUrgency, type LeadGroup } from '../../utils/leads/leadGroups';
import { searchLeads } from '../../utils/leads/leadSearch';
import type { LocalDay } from '../../utils/localDays';
import { sortNewestFirst } from '../../utils/recordOrder';
import type { Lead } from '../../utils/records';
import { useToday } from '../useCurrentTime';
import { useAgent, useRecords } from '../useRecords';
import { useUnreadCountsByLeadId } from './useEnquiries';

export type LeadStatusFilter = Lead['status'] | 'all';

interface LeadList {
  groups: LeadGroup[];
  /** The number of leads that match the query, under each status filter. */
  statusCounts: Partial<Record<LeadStatusFilter, number>>;
  unreadCountsByLeadId: ReadonlyMap<string, number>;
  today: LocalDay;
}

export function useLeadList(query: string, statusFilter: LeadStatusFilter): LeadList {
  const { countryCode } = useAgent();
  const leads = useRecords('lead');
  const unreadCountsByLeadId = useUnreadCountsByLeadId();
  const today = useToday();

  const sortedLeads = useMemo(() => sortNewestFirst(leads), [leads]);

  return useMemo(() => {
    const foundLeads = searchLeads(sortedLeads, query, countryCode);
    const visibleLeads = foundLeads.filter(
      (lead) => statusFilter === 'all' || lead.status === statusFilter
    );
    return {
      groups: groupLeadsByUrgency(visibleLeads, unreadCountsByLeadId, today),
      statusCounts: { all: foundLeads.length, ...countBy(foundLeads, (lead) => lead.status) },
      unreadCountsByLeadId,
      today,
    };
  }, [sortedLeads, query, countryCode, statusFilter, unreadCountsByLeadId, today]);
}
