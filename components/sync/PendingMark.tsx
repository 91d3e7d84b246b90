import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecordSyncStatus } from '../../hooks/useSync';
import { Icon } from '../common/Icon';

const ICONS = {
  pending: { name: 'cloud-upload-outline', color: 'warning' },
  refused: { name: 'alert-circle', color: 'error' },
} as const;

/** Marks a record that has edits which the server has not accepted yet. */
export function PendingMark({ recordId }: { recordId: string }): ReactElement | null {
  const { t } = useTranslation('sync');
  const status = useRecordSyncStatus(recordId);
  if (status === 'synced') {
    return null;
  }
  return (
    <View accessible role="img" aria-label={t(status)}>
      <Icon {...ICONS[status]} size={18} />
    </View>
  );
}
