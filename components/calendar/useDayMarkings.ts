import compact from 'lodash/compact';
import mapValues from 'lodash/mapValues';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarProps } from 'react-native-calendars';

import { useColorTokens } from '../../hooks/useColorTokens';
import { useFormatLocale } from '../../hooks/useFormatLocale';
import { formatLocalDate } from '../../utils/dateFormat';
import { parseLocalDay, type LocalDay } from '../../utils/localDays';
import type { MonthAgenda } from '../../utils/visits/calendarMonth';
import { formatAgendaCounts } from '../../utils/visits/visitFormat';

const MAX_VISIT_DOTS = 3;

/** Gives each day a dot per visit, one more for its follow-ups, and a label that counts both. */
export function useDayMarkings(
  monthAgenda: MonthAgenda,
  selectedDay: LocalDay,
  today: LocalDay
): CalendarProps['markedDates'] {
  const { t } = useTranslation('calendar');
  const locale = useFormatLocale();
  const colors = useColorTokens();

  const markings = useMemo(
    () =>
      mapValues(monthAgenda, (agenda, day) => {
        const visitDots = agenda.visits.slice(0, MAX_VISIT_DOTS).map(({ id, status }) => ({
          key: id,
          color: status === 'scheduled' ? colors.primary : colors.muted,
        }));
        const followUpDot = { key: 'followUps', color: colors.warning };
        const dayName = formatLocalDate(parseLocalDay(day), 'longWeekdayDate', locale);
        return {
          today: day === today,
          dots: agenda.followUps.length > 0 ? [...visitDots, followUpDot] : visitDots,
          accessibilityLabel: compact([dayName, formatAgendaCounts(agenda, t)]).join(', '),
        };
      }),
    [monthAgenda, today, colors, locale, t]
  );

  return { ...markings, [selectedDay]: { ...markings[selectedDay], selected: true } };
}
