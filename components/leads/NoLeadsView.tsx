import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ActionButton } from '../common/ActionButton';
import { EmptyStateView } from '../common/EmptyStateView';
import { SyncRefreshControl } from '../common/SyncRefreshControl';

export function NoLeadsView(): ReactElement {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();

  return (
    <ScrollView
      refreshControl={<SyncRefreshControl />}
      contentContainerClassName="grow items-center justify-center pb-10">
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
    </ScrollView>
  );
}
