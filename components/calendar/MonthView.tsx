import upperFirst from 'lodash/upperFirst';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatLocale } from '../../hooks/useFormatLocale';
import { useIsFirstSyncPending, useRecords } from '../../hooks/useRecords';
import { buildMonthAgenda, getMonthStart, type DayAgenda } from '../../utils/calendarMonth';
import { formatDate } from '../../utils/dateFormat';
import { parseLocalDay, type LocalDay } from '../../utils/localDays';
import type { Visit } from '../../utils/records';
import { formatAgendaCounts } from '../../utils/visitFormat';
import { AppText } from '../common/AppText';
import { LoadingSkeleton } from '../common/LoadingSkeleton';
import { SkeletonBlock } from '../common/SkeletonBlock';
import { SectionPlaceholder } from '../leads/SectionPlaceholder';
import { AgendaList } from './AgendaList';
import { MonthGrid, type DaySelectionProps } from './MonthGrid';

const EMPTY_AGENDA: DayAgenda = { visits: [], followUps: [] };

interface MonthViewProps extends DaySelectionProps {
  visits: readonly Visit[];
}

/** The grid scrolls away with the day list, so that the list can fill a small screen. */
export function MonthView({ visits, ...selectionProps }: MonthViewProps): ReactElement {
  const { selectedDay, today } = selectionProps;
  const leads = useRecords('lead');
  const monthStart = getMonthStart(selectedDay);
  const monthAgenda = useMemo(
    () => buildMonthAgenda({ visits, leads }, monthStart, today),
    [visits, leads, monthStart, today]
  );
  const dayAgenda = monthAgenda[selectedDay] ?? EMPTY_AGENDA;
  const records = useMemo(() => [...dayAgenda.visits, ...dayAgenda.followUps], [dayAgenda]);

  return (
    <AgendaList
      records={records}
      today={today}
      isDateHidden
      header={
        <>
          <MonthGrid {...selectionProps} monthAgenda={monthAgenda} />
          <DayHeading day={selectedDay} agenda={dayAgenda} />
        </>
      }
      emptyState={<EmptyDay isPast={selectedDay < today} />}
    />
  );
}

function DayHeading({ day, agenda }: { day: LocalDay; agenda: DayAgenda }): ReactElement {
  const { t } = useTranslation('calendar');
  const locale = useFormatLocale();
  return (
    <View className="mx-6 mt-2 flex-row flex-wrap items-baseline justify-between gap-x-3 border-t border-border pb-3 pt-4">
      <AppText variant="header" role="heading">
        {upperFirst(formatDate(parseLocalDay(day), 'longWeekdayDate', locale))}
      </AppText>
      <AppText variant="small" color="muted">
        {formatAgendaCounts(agenda, t)}
      </AppText>
    </View>
  );
}

function EmptyDay({ isPast }: { isPast: boolean }): ReactElement {
  const { t } = useTranslation('calendar');
  const isFirstSyncPending = useIsFirstSyncPending();

  if (isFirstSyncPending) {
    return (
      <LoadingSkeleton className="px-6">
        <SkeletonBlock className="h-32 rounded-2xl" />
      </LoadingSkeleton>
    );
  }
  return (
    <View className="px-6">
      <SectionPlaceholder
        icon="calendar-clear-outline"
        message={t(isPast ? 'emptyPastDay' : 'emptyDay')}
      />
    </View>
  );
}
