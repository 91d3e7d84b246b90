import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';

import { SelectField } from '../common/SelectField';
import { Sheet } from '../common/Sheet';
import { IosDateTimePicker } from './IosDateTimePicker';

export interface PickerFieldLabelProps {
  label: string;
  placeholder?: string;
  isRequired?: boolean;
  error?: string;
  className?: string;
}

interface NativePickerFieldProps extends PickerFieldLabelProps {
  mode: 'date' | 'time';
  /** The value that the picker shows when it opens. */
  value: Date;
  valueText: string | null;
  minimumDate?: Date;
  onChange: (value: Date) => void;
  onClear?: () => void;
}

/** Opens Android's system dialog, or the iOS picker in a sheet. */
export function NativePickerField({
  mode,
  value,
  minimumDate,
  onChange,
  ...fieldProps
}: NativePickerFieldProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value,
        minimumDate,
        onValueChange: (_event, pickedValue) => onChange(pickedValue),
      });
    } else {
      setIsSheetVisible(true);
    }
  }

  function confirmValue(pickedValue: Date): void {
    setIsSheetVisible(false);
    onChange(pickedValue);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        hasChevron={false}
        onPress={openPicker}
      />
      <Sheet
        title={fieldProps.label}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}>
        <IosDateTimePicker
          mode={mode}
          initialValue={value}
          minimumDate={minimumDate}
          onConfirm={confirmValue}
        />
      </Sheet>
    </>
  );
}
