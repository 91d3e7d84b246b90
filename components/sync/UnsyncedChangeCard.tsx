import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatLocale } from '../../hooks/useFormatLocale';
import { useOpenRecordForm } from '../../hooks/useOpenRecordForm';
import { useIsRecordBlocked } from '../../hooks/useUnsyncedChanges';
import { formatLocalDate } from '../../utils/dateFormat';
import { describeRefusal, type Operation } from '../../utils/outbox/operations';
import type { RecordType } from '../../utils/records';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { IconBadge } from '../common/IconBadge';
import { Notice } from '../common/Notice';
import { StatusPill } from '../common/StatusPill';

const RECORD_ICONS: Record<RecordType, IconName> = {
  agent: 'person-circle-outline',
  property: 'home-outline',
  lead: 'person-outline',
  visit: 'calendar-outline',
  enquiry: 'mail-outline',
  shortlist: 'albums-outline',
};

interface UnsyncedChangeCardProps {
  operation: Operation;
  onRetry: (operation: Operation) => void;
  onDiscard: (operation: Operation) => void;
}

export function UnsyncedChangeCard(props: UnsyncedChangeCardProps): ReactElement {
  const { kind, recordType, recordId, recordName, editedAt, refusal } = props.operation;
  const { t } = useTranslation('sync');
  const locale = useFormatLocale();
  const isBlocked = useIsRecordBlocked(recordId);

  return (
    <Card className="mb-4 gap-3">
      <View className="flex-row items-center gap-3">
        <IconBadge icon={RECORD_ICONS[recordType]} />
        <View className="flex-1">
          <AppText variant="label" weight="bold" numberOfLines={2}>
            {recordName}
          </AppText>
          <AppText variant="small" color="muted">
            {t(`changeKind.${kind}`, { recordType: t(`recordType.${recordType}`) })}
            {' · '}
            {formatLocalDate(new Date(editedAt), 'monthDay', locale)}
          </AppText>
        </View>
      </View>
      {refusal ? (
        <>
          <Notice tone="error" message={describeRefusal(refusal)} />
          <RefusalActions {...props} />
        </>
      ) : (
        <StatusPill
          tone="warning"
          icon={isBlocked ? 'time-outline' : 'cloud-upload-outline'}
          label={t(isBlocked ? 'list.blocked' : 'pending')}
        />
      )}
    </Card>
  );
}

function RefusalActions({ operation, onRetry, onDiscard }: UnsyncedChangeCardProps): ReactElement {
  const { t } = useTranslation();
  const openForm = useOpenRecordForm(operation);
  return (
    <View className="flex-row flex-wrap gap-2">
      <ActionButton
        label={t('actions.retry')}
        variant="secondary"
        size="small"
        onPress={() => onRetry(operation)}
        className="grow"
      />
      {openForm && (
        <ActionButton
          label={t('actions.edit')}
          variant="secondary"
          size="small"
          onPress={openForm}
          className="grow"
        />
      )}
      <ActionButton
        label={t('actions.discard')}
        variant="danger"
        size="small"
        onPress={() => onDiscard(operation)}
        className="grow"
      />
    </View>
  );
}
