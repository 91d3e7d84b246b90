import compact from 'lodash/compact';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { FONT_FAMILIES } from '../../constants/theme';
import { useColorTokens } from '../../hooks/useColorTokens';
import { useFormatLocale } from '../../hooks/useFormatLocale';
import type { DailyStatCounts } from '../../services/api/generated';
import { formatLocalDate } from '../../utils/dateFormat';
import { parseLocalDay } from '../../utils/localDays';
import { getAxisStep } from '../../utils/properties/chartScale';
import { AppText } from '../common/AppText';
import { METRICS } from './metrics';

const PLOT_HEIGHT = 140;
const SECTION_COUNT = 4;
const Y_AXIS_WIDTH = 32;

export function DailyStatsChart({ days }: { days: DailyStatCounts[] }): ReactElement {
  const colors = useColorTokens();
  const locale = useFormatLocale();
  const [plotWidth, setPlotWidth] = useState(0);
  const maxCount = Math.max(...days.flatMap((day) => METRICS.map(({ name }) => day[name])));
  const labelledDays = compact([days[0], days[Math.floor(days.length / 2)], days.at(-1)]);
  const lines = METRICS.map(({ name, color, dashPattern }) => ({
    data: days.map((day) => ({ value: day[name] })),
    color: colors[color],
    strokeDashArray: dashPattern && [...dashPattern],
  }));

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width - Y_AXIS_WIDTH)}>
      <View className="h-40 overflow-hidden">
        {plotWidth > 0 && (
          <LineChart
            dataSet={lines}
            width={plotWidth}
            height={PLOT_HEIGHT}
            spacing={plotWidth / (days.length - 1)}
            initialSpacing={0}
            endSpacing={0}
            noOfSections={SECTION_COUNT}
            maxValue={getAxisStep(maxCount, SECTION_COUNT) * SECTION_COUNT}
            showFractionalValues={false}
            thickness={2}
            hideDataPoints
            disableScroll
            rulesType="solid"
            rulesColor={colors.border}
            xAxisColor={colors.border}
            yAxisThickness={0}
            yAxisLabelWidth={Y_AXIS_WIDTH}
            yAxisTextStyle={{ color: colors.muted, fontFamily: FONT_FAMILIES.medium, fontSize: 12 }}
          />
        )}
      </View>
      <View className="flex-row justify-between" style={{ marginLeft: Y_AXIS_WIDTH }}>
        {labelledDays.map(({ date }) => (
          <AppText key={date} variant="caption" color="muted">
            {formatLocalDate(parseLocalDay(date), 'monthDay', locale)}
          </AppText>
        ))}
      </View>
    </View>
  );
}
