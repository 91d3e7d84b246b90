import { useLayoutEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useFormatLocale } from '../../hooks/useFormatLocale';
import { useAgent } from '../../hooks/useRecords';
import { useStableCallback } from '../../hooks/useStableCallback';
import type { LocalDay } from '../../utils/localDays';
import {
  getDayAfterMonthChange,
  getFirstWeekday,
  getMonthStart,
  type MonthAgenda,
} from '../../utils/visits/calendarMonth';
import { setCalendarLocale } from './calendarLocale';
import { DayCell } from './DayCell';
import { MonthHeader } from './MonthHeader';
import { useDayMarkings } from './useDayMarkings';
import { WeekdayRow } from './WeekdayRow';

const SWIPE_ACTIVATION_DISTANCE = 20;
const MIN_SWIPE_DISTANCE = 50;

// The library fixes its styles at mount. With no color here, a color scheme change needs no remount.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

export interface DaySelectionProps {
  selectedDay: LocalDay;
  today: LocalDay;
  onSelectDay: (day: LocalDay) => void;
}

interface MonthGridProps extends DaySelectionProps {
  monthAgenda: MonthAgenda;
}

export function MonthGrid({
  monthAgenda,
  selectedDay,
  today,
  onSelectDay,
}: MonthGridProps): ReactElement {
  const locale = useFormatLocale();
  const { countryCode } = useAgent();
  const markings = useDayMarkings(monthAgenda, selectedDay, today);
  // `timestamp` is UTC midnight, which is the previous local day in the Americas.
  const selectDate = useStableCallback((date: DateData) => onSelectDay(date.dateString));

  useLayoutEffect(() => setCalendarLocale(locale), [locale]);

  function changeMonth(monthCount: number): void {
    onSelectDay(getDayAfterMonthChange(selectedDay, monthCount, today));
  }

  // The library's `enableSwipeMonths` also captures vertical drags, which the list needs.
  const swipeGesture = Gesture.Pan()
    .withTestId('month-swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        changeMonth(translationX < 0 ? 1 : -1);
      }
    });

  return (
    <>
      <MonthHeader day={selectedDay} onChangeMonth={changeMonth} />
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false}>
          <Calendar
            initialDate={getMonthStart(selectedDay)}
            firstDay={getFirstWeekday(countryCode)}
            hideExtraDays
            markedDates={markings}
            onDayPress={selectDate}
            customHeader={WeekdayRow}
            dayComponent={DayCell}
            theme={CALENDAR_THEME}
          />
        </View>
      </GestureDetector>
    </>
  );
}
