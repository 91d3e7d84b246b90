import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AgendaList } from '../../components/calendar/AgendaList';
import { MonthView } from '../../components/calendar/MonthView';
import { ActionButton } from '../../components/common/ActionButton';
import { ChipRow } from '../../components/common/ChipRow';
import { FilterChip } from '../../components/common/FilterChip';
import { FloatingButton } from '../../components/common/FloatingButton';
import { PageTitle } from '../../components/common/PageTitle';
import { TabScreen } from '../../components/common/TabScreen';
import { UnsyncedChangesNotice } from '../../components/sync/UnsyncedChangesNotice';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRecords } from '../../hooks/useRecords';
import type { TabScreenProps } from '../../navigation/routes';
import { getLocalDay } from '../../utils/localDays';
import { findVisitsNeedingUpdate } from '../../utils/visits/visitQueries';

export function VisitCalendarScreen({
  navigation,
  route,
}: TabScreenProps<'Calendar'>): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const now = useCurrentTime();
  const visits = useRecords('visit');
  const visitsNeedingUpdate = useMemo(() => findVisitsNeedingUpdate(visits, now), [visits, now]);
  const [view, setView] = useState<'month' | 'needsUpdate'>('month');
  const today = getLocalDay(now);
  const selectedDay = route.params?.date ?? today;

  if (view === 'needsUpdate' && visitsNeedingUpdate.length === 0) {
    setView('month');
  }

  function showToday(): void {
    setView('month');
    navigation.setParams({ date: undefined });
  }

  return (
    <TabScreen>
      <PageTitle
        title={t('common:tabs.calendar')}
        action={
          <ActionButton variant="secondary" size="small" label={t('today')} onPress={showToday} />
        }
      />
      <UnsyncedChangesNotice />
      {visitsNeedingUpdate.length > 0 && (
        <ChipRow className="pb-3">
          <FilterChip
            role="radio"
            label={t('monthView')}
            isSelected={view === 'month'}
            onPress={() => setView('month')}
          />
          <FilterChip
            role="radio"
            icon="alert-circle-outline"
            label={t('needsUpdate.label')}
            count={visitsNeedingUpdate.length}
            isSelected={view === 'needsUpdate'}
            onPress={() => setView('needsUpdate')}
          />
        </ChipRow>
      )}
      {view === 'month' ? (
        <MonthView
          visits={visits}
          selectedDay={selectedDay}
          today={today}
          onSelectDay={(date) => navigation.setParams({ date })}
        />
      ) : (
        <AgendaList records={visitsNeedingUpdate} today={today} />
      )}
      <FloatingButton
        label={t('newVisit')}
        isLabelVisible
        onPress={() => navigation.navigate('VisitForm', { date: selectedDay })}
      />
    </TabScreen>
  );
}
