import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatLocale } from '../../hooks/useFormatLocale';
import type { VisitFormControl } from '../../hooks/visits/useVisitForm';
import { formatLocalDate } from '../../utils/dateFormat';
import { parseDuration } from '../../utils/visits/visitFormSchema';
import { getVisitEnd } from '../../utils/visits/visitSchedule';
import { FilterChip } from '../common/FilterChip';
import { TextField } from '../common/TextField';

const PRESET_DURATIONS_MIN = [30, 60, 90];

interface VisitDurationFieldProps {
  control: VisitFormControl;
  startAt: string;
}

export function VisitDurationField({ control, startAt }: VisitDurationFieldProps): ReactElement {
  const { t } = useTranslation('calendar');
  const locale = useFormatLocale();
  const { field, fieldState } = useController({ control, name: 'duration' });
  const { ref, value, onChange } = field;
  const durationMin = parseDuration(value);
  const end = durationMin === null ? undefined : getVisitEnd({ startAt, durationMin });

  return (
    <View className="gap-2">
      <TextField
        ref={ref}
        label={t('form.duration')}
        isRequired
        keyboardType="number-pad"
        selectTextOnFocus
        suffix={t('form.minuteUnit')}
        hint={end && t('form.endsAt', { time: formatLocalDate(end, 'time', locale) })}
        error={fieldState.error?.message}
        value={value}
        onChangeText={onChange}
      />
      <View className="flex-row flex-wrap gap-2">
        {PRESET_DURATIONS_MIN.map((minutes) => (
          <FilterChip
            key={minutes}
            role="radio"
            label={`${minutes} ${t('form.minuteUnit')}`}
            isSelected={minutes === durationMin}
            onPress={() => onChange(String(minutes))}
          />
        ))}
      </View>
    </View>
  );
}
