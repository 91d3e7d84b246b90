import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatLocale } from '../../hooks/useFormatLocale';
import { formatLocalDate } from '../../utils/dateFormat';
import { parseLocalDay, type LocalDay } from '../../utils/localDays';
import { AppText } from '../common/AppText';
import { RoundIconButton } from '../common/RoundIconButton';

interface MonthHeaderProps {
  /** Any day of the displayed month. */
  day: LocalDay;
  onChangeMonth: (monthCount: number) => void;
}

export function MonthHeader({ day, onChangeMonth }: MonthHeaderProps): ReactElement {
  const { t } = useTranslation('calendar');
  const locale = useFormatLocale();

  return (
    <View className="flex-row items-center pl-6 pr-3">
      <AppText variant="title" role="heading" className="flex-1">
        {upperFirst(formatLocalDate(parseLocalDay(day), 'monthYear', locale))}
      </AppText>
      <RoundIconButton
        icon="chevron-back"
        color="primary"
        label={t('previousMonth')}
        onPress={() => onChangeMonth(-1)}
      />
      <RoundIconButton
        icon="chevron-forward"
        color="primary"
        label={t('nextMonth')}
        onPress={() => onChangeMonth(1)}
      />
    </View>
  );
}
