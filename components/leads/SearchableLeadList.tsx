import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLeadList, type LeadStatusFilter } from '../../hooks/leads/useLeadList';
import type { Lead } from '../../utils/records';
import { EmptyStateView } from '../common/EmptyStateView';
import { FLOATING_BUTTON_CLEARANCE } from '../common/FloatingButton';
import { SearchBar } from '../common/SearchBar';
import { SyncRefreshControl } from '../common/SyncRefreshControl';
import { GroupedList } from './GroupedList';
import { LeadListCard } from './LeadListCard';
import { LeadStatusChips } from './LeadStatusChips';

export function SearchableLeadList(): ReactElement {
  const { t } = useTranslation('leads');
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
      <LeadStatusChips value={statusFilter} counts={statusCounts} onChange={setStatusFilter} />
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
          />
        }
      />
    </View>
  );
}
