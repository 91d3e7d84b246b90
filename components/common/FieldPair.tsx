import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** The narrowest window, at the default text size, in which a date and a time fit on one row. */
const MIN_ROW_WINDOW_WIDTH = 375;

interface FieldPairProps {
  children: [ReactElement, ReactElement];
}

/** Two short fields in a row, the first one wider. They stack where the row would not fit. */
export function FieldPair({ children: [firstField, secondField] }: FieldPairProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isRow = width / fontScale >= MIN_ROW_WINDOW_WIDTH;

  return (
    <View className={isRow ? 'flex-row gap-3' : 'gap-4'}>
      <View className={clsx(isRow && 'flex-[5]')}>{firstField}</View>
      <View className={clsx(isRow && 'flex-[4]')}>{secondField}</View>
    </View>
  );
}
