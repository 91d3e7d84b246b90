import { FlashList } from '@shopify/flash-list';
import groupBy from 'lodash/groupBy';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../components/common/ChipRow';
import { EmptyStateView } from '../../components/common/EmptyStateView';
import { FilterChip } from '../../components/common/FilterChip';
import { PageTitle } from '../../components/common/PageTitle';
import { RoundIconButton } from '../../components/common/RoundIconButton';
import { SearchBar } from '../../components/common/SearchBar';
import { SyncRefreshControl } from '../../components/common/SyncRefreshControl';
import { TabScreen } from '../../components/common/TabScreen';
import { PhotoUploadNotice } from '../../components/photos/PhotoUploadNotice';
import { PortfolioRow } from '../../components/properties/PortfolioRow';
import { PropertyListPlaceholder } from '../../components/properties/PropertyListPlaceholder';
import { UnsyncedChangesNotice } from '../../components/sync/UnsyncedChangesNotice';
import { usePropertyActivation } from '../../hooks/properties/usePropertyActivation';
import { usePropertyCreation } from '../../hooks/properties/usePropertyCreation';
import { useRecords } from '../../hooks/useRecords';
import { searchProperties, sortProperties } from '../../utils/properties/propertyFilters';
import type { Property } from '../../utils/records';

const STATUS_FILTERS = ['all', 'active', 'inactive', 'draft'] as const;

type StatusFilter = (typeof STATUS_FILTERS)[number];

export function ExplorePortfolioScreen(): ReactElement {
  const { t } = useTranslation(['portfolio', 'common']);
  const properties = useRecords('property');
  const addProperty = usePropertyCreation();
  const setPropertyActive = usePropertyActivation();
  const [query, setQuery] = useState('');
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');

  const matchesByStatus = useMemo<Partial<Record<StatusFilter, Property[]>>>(() => {
    const matches = sortProperties(searchProperties(properties, query), 'newest');
    return { all: matches, ...groupBy(matches, 'status') };
  }, [properties, query]);

  const emptyState =
    properties.length > 0 ? (
      <EmptyStateView
        icon="search-outline"
        title={t('explore.noResultsTitle')}
        message={t('explore.noResultsMessage')}
      />
    ) : (
      <EmptyStateView
        icon="albums-outline"
        title={t('explore.emptyTitle')}
        message={t('explore.emptyMessage')}
        action={{ label: t('common:actions.add'), onPress: addProperty }}
      />
    );

  return (
    <TabScreen>
      <PageTitle
        title={t('common:tabs.explore')}
        action={
          <RoundIconButton
            variant="tinted"
            icon="add"
            label={t('addProperty')}
            onPress={addProperty}
          />
        }
      />
      <UnsyncedChangesNotice />
      <PhotoUploadNotice className="mx-6 mb-3" />
      <SearchBar placeholder={t('explore.search')} onSearch={setQuery} className="mx-6" />
      <ChipRow className="py-3">
        {STATUS_FILTERS.map((status) => (
          <FilterChip
            key={status}
            role="radio"
            label={t(status === 'all' ? 'common:all' : `common:propertyStatus.${status}`)}
            count={matchesByStatus[status]?.length ?? 0}
            isSelected={status === statusFilter}
            onPress={() => setStatusFilter(status)}
          />
        ))}
      </ChipRow>
      <FlashList
        key={statusFilter}
        data={matchesByStatus[statusFilter] ?? []}
        keyExtractor={(property) => property.id}
        renderItem={({ item }) => <PortfolioRow property={item} onToggle={setPropertyActive} />}
        ListEmptyComponent={
          <PropertyListPlaceholder skeletonClassName="h-28 rounded-2xl">
            {emptyState}
          </PropertyListPlaceholder>
        }
        refreshControl={<SyncRefreshControl />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </TabScreen>
  );
}
