import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyStateView } from '../../components/common/EmptyStateView';
import { FirstSyncPlaceholder } from '../../components/common/FirstSyncPlaceholder';
import { FloatingButton } from '../../components/common/FloatingButton';
import { PageTitle } from '../../components/common/PageTitle';
import { SyncRefreshControl } from '../../components/common/SyncRefreshControl';
import { TabScreen } from '../../components/common/TabScreen';
import { PhotoUploadNotice } from '../../components/photos/PhotoUploadNotice';
import { SearchablePortfolioList } from '../../components/properties/SearchablePortfolioList';
import { UnsyncedChangesNotice } from '../../components/sync/UnsyncedChangesNotice';
import { usePropertyCreation } from '../../hooks/properties/usePropertyCreation';
import { useRecords } from '../../hooks/useRecords';

export function ExplorePortfolioScreen(): ReactElement {
  const { t } = useTranslation(['portfolio', 'common']);
  const hasProperties = useRecords('property').length > 0;
  const addProperty = usePropertyCreation();
  const [resetCount, setResetCount] = useState(0);

  return (
    <TabScreen>
      <PageTitle title={t('common:tabs.explore')} />
      <UnsyncedChangesNotice />
      <PhotoUploadNotice className="mx-6 mb-3" />
      {hasProperties ? (
        <>
          <SearchablePortfolioList key={resetCount} onReset={() => setResetCount(resetCount + 1)} />
          <FloatingButton label={t('addProperty')} onPress={addProperty} />
        </>
      ) : (
        <ScrollView refreshControl={<SyncRefreshControl />}>
          <FirstSyncPlaceholder skeletonClassName="h-32 rounded-2xl">
            <EmptyStateView
              icon="albums-outline"
              title={t('explore.emptyTitle')}
              message={t('explore.emptyMessage')}
              action={{ label: t('addProperty'), onPress: addProperty }}
            />
          </FirstSyncPlaceholder>
        </ScrollView>
      )}
    </TabScreen>
  );
}
