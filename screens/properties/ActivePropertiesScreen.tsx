import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChipRow } from '../../components/common/ChipRow';
import { EmptyStateView } from '../../components/common/EmptyStateView';
import { FirstSyncPlaceholder } from '../../components/common/FirstSyncPlaceholder';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../components/common/FloatingButton';
import { StatusBarBackdrop } from '../../components/common/StatusBarBackdrop';
import { SyncRefreshControl } from '../../components/common/SyncRefreshControl';
import { PhotoUploadNotice } from '../../components/photos/PhotoUploadNotice';
import { GreetingHero } from '../../components/properties/GreetingHero';
import { PropertyListCard } from '../../components/properties/PropertyListCard';
import { ActiveFilterChips } from '../../components/propertyFilters/ActiveFilterChips';
import { FiltersChip } from '../../components/propertyFilters/FiltersChip';
import { SortChip } from '../../components/propertyFilters/SortChip';
import { UnsyncedChangesNotice } from '../../components/sync/UnsyncedChangesNotice';
import { useActivePropertySearch } from '../../hooks/properties/useActivePropertySearch';
import { usePropertyCreation } from '../../hooks/properties/usePropertyCreation';
import { usePropertySharing } from '../../hooks/properties/usePropertySharing';

export function ActivePropertiesScreen(): ReactElement {
  const { t } = useTranslation(['portfolio', 'common']);
  const insets = useSafeAreaInsets();
  const addProperty = usePropertyCreation();
  const shareProperty = usePropertySharing();
  const search = useActivePropertySearch();
  const hasActiveProperties = search.activeCount > 0;

  const header = (
    <>
      <GreetingHero
        key={search.resetCount}
        activeCount={search.activeCount}
        onSearch={search.setQuery}
      />
      <View className="pt-4">
        <UnsyncedChangesNotice />
        <PhotoUploadNotice className="mx-6 mb-3" />
      </View>
      {hasActiveProperties && (
        <>
          <ChipRow className="pb-4">
            <FiltersChip
              properties={search.queryMatches}
              filters={search.filters}
              onChange={search.setFilters}
            />
            <SortChip sortOrder={search.sortOrder} onChange={search.setSortOrder} />
          </ChipRow>
          <ActiveFilterChips filters={search.filters} onChange={search.setFilters} />
        </>
      )}
    </>
  );

  const emptyState = hasActiveProperties ? (
    <EmptyStateView
      icon="search-outline"
      title={t('home.noResultsTitle')}
      message={t('home.noResultsMessage')}
      action={{ label: t('common:actions.showAll'), onPress: search.reset }}
    />
  ) : (
    <EmptyStateView
      icon="home-outline"
      title={t('home.emptyTitle')}
      message={t('home.emptyMessage')}
      action={{ label: t('common:actions.add'), onPress: addProperty }}
    />
  );

  return (
    <View className="flex-1 bg-background">
      <FlashList
        data={search.results}
        keyExtractor={(property) => property.id}
        renderItem={({ item }) => <PropertyListCard property={item} onShare={shareProperty} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <FirstSyncPlaceholder skeletonClassName="h-96 rounded-3xl">
            {emptyState}
          </FirstSyncPlaceholder>
        }
        refreshControl={<SyncRefreshControl progressViewOffset={insets.top} />}
        // Otherwise a new sort order scrolls to wherever the first card has moved.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
      />
      <StatusBarBackdrop />
      {/* On a small screen it would cover the text and button of an empty state. */}
      {search.results.length > 0 && (
        <FloatingButton label={t('addProperty')} onPress={addProperty} />
      )}
    </View>
  );
}
