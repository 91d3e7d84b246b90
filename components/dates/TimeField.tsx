import type { ReactElement } from 'react';

import { useFormatLocale } from '../../hooks/useFormatLocale';
import { formatLocalDate } from '../../utils/dateFormat';
import { NativePickerField, type PickerFieldLabelProps } from './NativePickerField';

interface TimeFieldProps extends PickerFieldLabelProps {
  /** Only the local hours and minutes are meaningful; see `combineDayAndTime`. */
  value: Date;
  onChange: (time: Date) => void;
}

export function TimeField(props: TimeFieldProps): ReactElement {
  const locale = useFormatLocale();
  const valueText = formatLocalDate(props.value, 'time', locale);
  return <NativePickerField {...props} mode="time" valueText={valueText} />;
}
