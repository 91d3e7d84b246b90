import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useColorTokens } from '../../hooks/useColorTokens';
import { useFormatLocale } from '../../hooks/useFormatLocale';
import { ActionButton } from '../common/ActionButton';

interface IosDateTimePickerProps {
  mode: 'date' | 'time';
  initialValue: Date;
  minimumDate?: Date;
  onConfirm: (value: Date) => void;
}

/** The iOS picker reports every intermediate value, so the choice applies only on Done. */
export function IosDateTimePicker({
  mode,
  initialValue,
  minimumDate,
  onConfirm,
}: IosDateTimePickerProps): ReactElement {
  const { t } = useTranslation('common');
  const colors = useColorTokens();
  const locale = useFormatLocale();
  const [value, setValue] = useState(initialValue);

  return (
    <View className="gap-4">
      {/* The inline calendar needs 320 points, so it extends into the padding of the sheet. */}
      <View className="-mx-6 items-center">
        <DateTimePicker
          testID="ios-date-time-picker"
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={value}
          minimumDate={minimumDate}
          locale={locale}
          accentColor={colors.primary}
          onValueChange={(_event, pickedValue) => setValue(pickedValue)}
        />
      </View>
      <ActionButton label={t('actions.done')} onPress={() => onConfirm(value)} />
    </View>
  );
}
