import type { ReactElement } from 'react';

import { useToday } from '../../hooks/useCurrentTime';
import { useFormatLocale } from '../../hooks/useFormatLocale';
import { formatLocalDay } from '../../utils/dateFormat';
import { getLocalDay, parseLocalDay, type LocalDay } from '../../utils/localDays';
import { NativePickerField, type PickerFieldLabelProps } from './NativePickerField';

interface DateFieldProps extends PickerFieldLabelProps {
  value: LocalDay | null;
  minimumDay?: LocalDay;
  onChange: (day: LocalDay) => void;
  onClear?: () => void;
}

export function DateField({
  value,
  minimumDay,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const locale = useFormatLocale();
  const today = useToday();
  const currentDay = value ?? today;
  const initialDay = minimumDay && currentDay < minimumDay ? minimumDay : currentDay;

  return (
    <NativePickerField
      {...fieldProps}
      mode="date"
      value={parseLocalDay(initialDay)}
      valueText={value && formatLocalDay(value, today, locale)}
      minimumDate={minimumDay ? parseLocalDay(minimumDay) : undefined}
      onChange={(date) => onChange(getLocalDay(date))}
    />
  );
}
