import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatLocale } from '../../hooks/useFormatLocale';
import { formatLocalDay } from '../../utils/dateFormat';
import { getLocalDay } from '../../utils/localDays';
import type { Visit } from '../../utils/records';
import { formatVisitTimeRange } from '../../utils/visits/visitFormat';
import { needsStatusUpdate } from '../../utils/visits/visitSchedule';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { StatusPill } from '../common/StatusPill';
import type { Tone } from '../common/tones';
import { PendingMark } from '../sync/PendingMark';
import { VisitOutcomeButtons } from './VisitOutcomeButtons';
import { VisitSummaryRow } from './VisitSummaryRow';

const STATUS_TONES: Record<Visit['status'], Tone> = {
  scheduled: 'primary',
  done: 'success',
  cancelled: 'neutral',
  no_show: 'error',
};

interface VisitListCardProps {
  visit: Visit;
  /** For a list whose heading already names the day. */
  isDateHidden?: boolean;
}

export const VisitListCard = memo(function VisitListCard({
  visit,
  isDateHidden = false,
}: VisitListCardProps): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const navigation = useNavigation();
  const locale = useFormatLocale();
  const now = useCurrentTime();
  const needsUpdate = needsStatusUpdate(visit, now);

  return (
    <Card className="gap-4">
      {/* The outcome buttons stay outside this button, where screen readers can reach them. */}
      <Pressable
        role="button"
        testID="visit-card"
        onPress={() => navigation.navigate('VisitForm', { visitId: visit.id })}
        className="-m-4 gap-3 p-4 active:opacity-70">
        <View className="flex-row flex-wrap items-start gap-2">
          <View className="grow">
            {!isDateHidden && (
              <AppText weight="bold">
                {formatLocalDay(getLocalDay(new Date(visit.startAt)), getLocalDay(now), locale)}
              </AppText>
            )}
            <AppText weight="bold" color={visit.status === 'scheduled' ? 'primary' : 'muted'}>
              {formatVisitTimeRange(visit, locale)}
            </AppText>
          </View>
          <View className="flex-row items-center gap-2">
            <PendingMark recordId={visit.id} />
            <StatusPill
              label={needsUpdate ? t('needsUpdate.label') : t(`common:visitStatus.${visit.status}`)}
              tone={needsUpdate ? 'warning' : STATUS_TONES[visit.status]}
            />
          </View>
        </View>
        <VisitSummaryRow visit={visit} />
      </Pressable>
      {needsUpdate && <VisitOutcomeButtons visitId={visit.id} />}
    </Card>
  );
});
