import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/common/AppText';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { EmptyStateView } from '../../components/common/EmptyStateView';
import { StackScreen } from '../../components/common/StackScreen';
import { SyncRefreshControl } from '../../components/common/SyncRefreshControl';
import { PhotoUploadNotice } from '../../components/photos/PhotoUploadNotice';
import { UnsyncedChangeCard } from '../../components/sync/UnsyncedChangeCard';
import { useUnsyncedCount } from '../../hooks/useSync';
import { useUnsyncedChanges } from '../../hooks/useUnsyncedChanges';
import type { Operation } from '../../utils/outbox/operations';

export function UnsyncedChangesScreen(): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const insets = useSafeAreaInsets();
  const { operations, retryOperation, discardOperation } = useUnsyncedChanges();
  const [operationToDiscard, setOperationToDiscard] = useState<Operation | null>(null);

  return (
    <StackScreen title={t('refused')}>
      <FlashList
        data={operations}
        keyExtractor={(operation) => operation.id}
        renderItem={({ item }) => (
          <UnsyncedChangeCard
            operation={item}
            onRetry={retryOperation}
            onDiscard={setOperationToDiscard}
          />
        )}
        ListHeaderComponent={SyncSummary}
        // A retried card moves down the list, and the scroll position must not follow it.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<SyncRefreshControl />}
        contentContainerStyle={{ padding: 24, paddingBottom: insets.bottom + 8 }}
      />
      {operationToDiscard && (
        <ConfirmDialog
          isVisible
          isDestructive
          title={t('discardDialog.title')}
          message={t(`discardDialog.${operationToDiscard.kind}`)}
          confirmLabel={t('common:actions.discard')}
          onConfirm={() => {
            discardOperation(operationToDiscard);
            setOperationToDiscard(null);
          }}
          onCancel={() => setOperationToDiscard(null)}
        />
      )}
    </StackScreen>
  );
}

function SyncSummary(): ReactElement {
  const { t } = useTranslation('sync');
  const unsyncedCount = useUnsyncedCount();
  if (unsyncedCount === 0) {
    return (
      <EmptyStateView
        icon="cloud-done-outline"
        tone="success"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        className="mt-16"
      />
    );
  }
  return (
    <View className="mb-4 gap-4">
      <AppText variant="small" color="muted">
        {t('list.help')}
      </AppText>
      <PhotoUploadNotice />
    </View>
  );
}
