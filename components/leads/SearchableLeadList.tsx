import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLeadList, type LeadStatusFilter } from '../../hooks/leads/useLeadList';
import { LEAD_STATUSES } from '../../utils/leads/leadFormSchema';
import type { Lead } from '../../utils/records';
import { EmptyStateView } from '../common/EmptyStateView';
import { FLOATING_BUTTON_CLEARANCE } from '../common/FloatingButton';
import { GroupedList } from '../common/GroupedList';
import { SearchBar } from '../common/SearchBar';
import { StatusFilterChips } from '../common/StatusFilterChips';
import { SyncRefreshControl } from '../common/SyncRefreshControl';
import { LeadListCard } from './LeadListCard';

const STATUS_FILTERS: LeadStatusFilter[] = ['all', ...LEAD_STATUSES];

interface SearchableLeadListProps {
  /** Must remount the list, which clears its query and its status filter. */
  onReset: () => void;
}

export function SearchableLeadList({ onReset }: SearchableLeadListProps): ReactElement {
  const { t } = useTranslation(['leads', 'common']);
  const [query, setQuery] = useState('');
  const [statusFilter, setStatusFilter] = useState<LeadStatusFilter>('all');
  const { groups, statusCounts, unreadCountsByLeadId, today } = useLeadList(query, statusFilter);

  function renderLead(lead: Lead): ReactElement {
    return (
      <View className="px-6 pb-3">
        <LeadListCard lead={lead} today={today} unreadCount={unreadCountsByLeadId.get(lead.id)} />
      </View>
    );
  }

  return (
    <View className="flex-1 gap-3">
      <SearchBar placeholder={t('list.searchPlaceholder')} onSearch={setQuery} className="mx-6" />
      <StatusFilterChips
        filters={STATUS_FILTERS}
        getLabel={(filter) => t(filter === 'all' ? 'list.all' : `common:leadStatus.${filter}`)}
        getCount={(filter) => statusCounts[filter] ?? 0}
        value={statusFilter}
        onChange={setStatusFilter}
      />
      <GroupedList
        // A new key starts each result set at its first row.
        key={`${statusFilter} ${query}`}
        groups={groups}
        getGroupTitle={(name) => t(`list.groups.${name}`)}
        renderRecord={renderLead}
        refreshControl={<SyncRefreshControl />}
        contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
        ListEmptyComponent={
          <EmptyStateView
            icon="search-outline"
            title={t('list.noResultsTitle')}
            message={t('list.noResultsMessage')}
            action={{ label: t('common:actions.showAll'), onPress: onReset }}
          />
        }
      />
    </View>
  );
}
