import { createDateTimeSetEvtParams } from '@react-native-community/datetimepicker';
import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { parseLocalDay } from '../../utils/localDays';
import { pressButton } from './interactions';

async function pickNativeValue(label: string, value: Date) {
  if (Platform.OS === 'android') {
    mockAndroidDialogDateChange(value);
    await pressButton(label);
    return;
  }
  await pressButton(label);
  const picker = await screen.findByTestId('ios-date-time-picker');
  await fireEvent(picker, 'change', ...createDateTimeSetEvtParams(value, 0));
  await pressButton('Done');
}

/** Sets the DateField named `label` to `day` (YYYY-MM-DD). */
export async function pickDate(label: string, day: string) {
  await pickNativeValue(label, parseLocalDay(day));
}

/** Sets the TimeField named `label` to `time` (HH:mm, local). */
export async function pickTime(label: string, time: string) {
  await pickNativeValue(label, new Date(`2030-01-15T${time}`));
}
