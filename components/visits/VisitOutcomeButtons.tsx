import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecordActions } from '../../hooks/useRecords';
import { showFailureToast, showSuccessToast } from '../../services/toast';
import type { Visit } from '../../utils/records';
import { ActionButton } from '../common/ActionButton';

const OUTCOMES = ['done', 'cancelled', 'no_show'] as const;

export function VisitOutcomeButtons({ visitId }: { visitId: string }): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const { updateRecord } = useRecordActions();

  function saveOutcome(status: Visit['status']): void {
    const message = t('needsUpdate.saved', { status: t(`common:visitStatus.${status}`) });
    updateRecord('visit', visitId, { status }).then(
      () => showSuccessToast(message),
      showFailureToast
    );
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {OUTCOMES.map((status) => (
        <ActionButton
          key={status}
          label={t(`common:visitStatus.${status}`)}
          variant={status === 'done' ? 'outline' : 'secondary'}
          size="small"
          onPress={() => saveOutcome(status)}
          className="grow"
        />
      ))}
    </View>
  );
}
