import { daysInWeek } from 'date-fns/constants';
import times from 'lodash/times';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatLocale } from '../../hooks/useFormatLocale';
import { formatLocalDate } from '../../utils/dateFormat';
import { addLocalDays, parseLocalDay } from '../../utils/localDays';
import { AppText } from '../common/AppText';

const REFERENCE_SUNDAY = '2023-01-01';

/** Hidden from screen readers, because the label of each day names its weekday. */
export function WeekdayRow({ firstDay }: { firstDay: number }): ReactElement {
  const locale = useFormatLocale();
  const days = times(daysInWeek, (index) => addLocalDays(REFERENCE_SUNDAY, firstDay + index));

  return (
    <View aria-hidden className="flex-row py-1.5">
      {days.map((day) => (
        <AppText
          key={day}
          variant="caption"
          weight="semibold"
          color="muted"
          maxFontSizeMultiplier={1.3}
          numberOfLines={1}
          className="flex-1 text-center">
          {formatLocalDate(parseLocalDay(day), 'weekday', locale)}
        </AppText>
      ))}
    </View>
  );
}
