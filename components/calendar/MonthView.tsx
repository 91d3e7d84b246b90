import upperFirst from 'lodash/upperFirst';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useFormatLocale } from '../../hooks/useFormatLocale';
import { useRecords } from '../../hooks/useRecords';
import { formatLocalDate } from '../../utils/dateFormat';
import { parseLocalDay, type LocalDay } from '../../utils/localDays';
import type { Visit } from '../../utils/records';
import {
  buildMonthAgenda,
  getMonthStart,
  groupCalendarFollowUps,
  type DayAgenda,
} from '../../utils/visits/calendarMonth';
import { formatAgendaCounts } from '../../utils/visits/visitFormat';
import { AppText } from '../common/AppText';
import { FirstSyncPlaceholder } from '../common/FirstSyncPlaceholder';
import { SectionPlaceholder } from '../common/SectionPlaceholder';
import { AgendaList, type AgendaListRef } from './AgendaList';
import { MonthGrid, type DaySelectionProps } from './MonthGrid';

// In a shorter window the grid hides the whole day list, so selecting a day scrolls to its start.
const MIN_FULL_WINDOW_HEIGHT = 660;
const DAY_LIST_SCROLL_OFFSET = 116;

const EMPTY_AGENDA: DayAgenda = { visits: [], followUps: [] };

interface MonthViewProps extends DaySelectionProps {
  visits: readonly Visit[];
}

/** The grid scrolls away with the day list, so that the list can fill a small screen. */
export function MonthView({
  visits,
  selectedDay,
  today,
  onSelectDay,
}: MonthViewProps): ReactElement {
  const listRef = useRef<AgendaListRef>(null);
  const { height: windowHeight } = useWindowDimensions();
  const leads = useRecords('lead');
  const followUpsByDay = useMemo(() => groupCalendarFollowUps(leads, today), [leads, today]);
  const monthStart = getMonthStart(selectedDay);
  const monthAgenda = useMemo(
    () => buildMonthAgenda(monthStart, visits, followUpsByDay),
    [monthStart, visits, followUpsByDay]
  );
  const dayAgenda = monthAgenda[selectedDay] ?? EMPTY_AGENDA;
  const records = useMemo(() => [...dayAgenda.visits, ...dayAgenda.followUps], [dayAgenda]);

  function selectDay(day: LocalDay): void {
    onSelectDay(day);
    if (windowHeight < MIN_FULL_WINDOW_HEIGHT && getMonthStart(day) === monthStart) {
      listRef.current?.scrollToOffset({ offset: DAY_LIST_SCROLL_OFFSET, animated: true });
    }
  }

  return (
    <AgendaList
      ref={listRef}
      records={records}
      today={today}
      isDateHidden
      header={
        <>
          <MonthGrid
            monthAgenda={monthAgenda}
            selectedDay={selectedDay}
            today={today}
            onSelectDay={selectDay}
          />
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
        {upperFirst(formatLocalDate(parseLocalDay(day), 'longWeekdayDate', locale))}
      </AppText>
      <AppText variant="small" color="muted">
        {formatAgendaCounts(agenda, t)}
      </AppText>
    </View>
  );
}

function EmptyDay({ isPast }: { isPast: boolean }): ReactElement {
  const { t } = useTranslation('calendar');

  return (
    <FirstSyncPlaceholder isCompact skeletonClassName="h-32 rounded-2xl">
      <View className="px-6">
        <SectionPlaceholder
          icon="calendar-clear-outline"
          message={t(isPast ? 'emptyPastDay' : 'emptyDay')}
        />
      </View>
    </FirstSyncPlaceholder>
  );
}
