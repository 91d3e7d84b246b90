import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ActionButton } from '../common/ActionButton';
import { EmptyStateView } from '../common/EmptyStateView';
import { FirstSyncPlaceholder } from '../common/FirstSyncPlaceholder';
import { SyncRefreshControl } from '../common/SyncRefreshControl';

export function NoLeadsView(): ReactElement {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();

  return (
    <ScrollView refreshControl={<SyncRefreshControl />}>
      <FirstSyncPlaceholder skeletonClassName="h-20 rounded-2xl">
        <View className="items-center pb-6">
          <EmptyStateView
            icon="people-outline"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{ label: t('addLead'), onPress: () => navigation.navigate('LeadForm') }}
          />
          <ActionButton
            variant="text"
            icon="download-outline"
            label={t('importLeads')}
            onPress={() => navigation.navigate('LeadImport')}
            className="-mt-8"
          />
        </View>
      </FirstSyncPlaceholder>
    </ScrollView>
  );
}
