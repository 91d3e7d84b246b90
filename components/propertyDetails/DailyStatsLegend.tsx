import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useColorTokens } from '../../hooks/useColorTokens';
import { useFormatLocale } from '../../hooks/useFormatLocale';
import type { DailyStatCounts } from '../../services/api/generated';
import { formatNumber } from '../../utils/numberFormat';
import { AppText } from '../common/AppText';
import { METRICS } from './metrics';

/** Names each line of the graph with its sum, which screen readers get instead of the graph. */
export function DailyStatsLegend({ days }: { days: DailyStatCounts[] }): ReactElement {
  const { t } = useTranslation('portfolio');
  const colors = useColorTokens();
  const locale = useFormatLocale();
  return (
    <View accessible className="flex-row flex-wrap gap-x-4 gap-y-1">
      {METRICS.map(({ name, color, dashPattern }) => (
        <View key={name} className="flex-row items-center gap-1.5">
          <Svg width={17} height={4}>
            <Line
              x2={17}
              y1={2}
              y2={2}
              stroke={colors[color]}
              strokeWidth={3}
              strokeDasharray={dashPattern}
            />
          </Svg>
          <AppText variant="caption" weight="semibold">
            {`${t(`stats.${name}`)}: ${formatNumber(sumBy(days, name), locale)}`}
          </AppText>
        </View>
      ))}
    </View>
  );
}
