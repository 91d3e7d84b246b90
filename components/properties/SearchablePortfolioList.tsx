import { FlashList } from '@shopify/flash-list';
import groupBy from 'lodash/groupBy';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePropertyActivation } from '../../hooks/properties/usePropertyActivation';
import { useRecords } from '../../hooks/useRecords';
import { searchProperties, sortProperties } from '../../utils/properties/propertyFilters';
import type { Property } from '../../utils/records';
import { EmptyStateView } from '../common/EmptyStateView';
import { FLOATING_BUTTON_CLEARANCE } from '../common/FloatingButton';
import { SearchBar } from '../common/SearchBar';
import { StatusFilterChips } from '../common/StatusFilterChips';
import { SyncRefreshControl } from '../common/SyncRefreshControl';
import { PortfolioRow } from './PortfolioRow';

const STATUS_FILTERS = ['all', 'active', 'inactive', 'draft'] as const;

type StatusFilter = (typeof STATUS_FILTERS)[number];

interface SearchablePortfolioListProps {
  /** Must remount the list, which clears its query and its status filter. */
  onReset: () => void;
}

export function SearchablePortfolioList({ onReset }: SearchablePortfolioListProps): ReactElement {
  const { t } = useTranslation(['portfolio', 'common']);
  const properties = useRecords('property');
  const setPropertyActive = usePropertyActivation();
  const [query, setQuery] = useState('');
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');

  const matchesByStatus = useMemo<Partial<Record<StatusFilter, Property[]>>>(() => {
    const matches = sortProperties(searchProperties(properties, query), 'newest');
    return { all: matches, ...groupBy(matches, 'status') };
  }, [properties, query]);

  return (
    <View className="flex-1 gap-3">
      <SearchBar placeholder={t('explore.search')} onSearch={setQuery} className="mx-6" />
      <StatusFilterChips
        filters={STATUS_FILTERS}
        getLabel={(filter) => t(`explore.statusFilters.${filter}`)}
        getCount={(filter) => matchesByStatus[filter]?.length ?? 0}
        value={statusFilter}
        onChange={setStatusFilter}
      />
      <FlashList
        // A new key starts each result set at its first row.
        key={`${statusFilter} ${query}`}
        data={matchesByStatus[statusFilter] ?? []}
        keyExtractor={(property) => property.id}
        renderItem={({ item }) => <PortfolioRow property={item} onToggle={setPropertyActive} />}
        ListEmptyComponent={
          <EmptyStateView
            icon="search-outline"
            title={t('explore.noResultsTitle')}
            message={t('explore.noResultsMessage')}
            action={{ label: t('common:actions.showAll'), onPress: onReset }}
          />
        }
        refreshControl={<SyncRefreshControl />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
      />
    </View>
  );
}
