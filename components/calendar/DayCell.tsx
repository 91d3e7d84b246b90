import clsx from 'clsx';
import type { ComponentProps, ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { CalendarProps } from 'react-native-calendars';

import { useColorTokens } from '../../hooks/useColorTokens';
import { AppText } from '../common/AppText';

type DayCellProps = ComponentProps<NonNullable<CalendarProps['dayComponent']>>;

const APPEARANCES = {
  selected: { backgroundClass: 'bg-primary', color: 'onPrimary', weight: 'bold' },
  today: { backgroundClass: 'bg-primary-tint', color: 'primary', weight: 'bold' },
  default: { backgroundClass: 'bg-background', color: 'foreground', weight: 'medium' },
} as const;

// Seven columns leave no room for larger digits.
const MAX_FONT_SCALE = 1.3;

export function DayCell({ date, marking = {}, onPress }: DayCellProps): ReactElement {
  const { onPrimary } = useColorTokens();
  const unselectedAppearance = marking.today ? APPEARANCES.today : APPEARANCES.default;
  const { backgroundClass, ...textProps } = marking.selected
    ? APPEARANCES.selected
    : unselectedAppearance;

  return (
    <Pressable
      role="button"
      aria-label={marking.accessibilityLabel}
      aria-selected={marking.selected ?? false}
      testID={`day-${date?.dateString}`}
      onPress={() => onPress?.(date)}
      className="h-11 w-full items-center justify-center active:opacity-70">
      <View
        className={clsx('size-10 items-center justify-center rounded-xl pb-1', backgroundClass)}>
        <AppText {...textProps} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {date?.day}
        </AppText>
        <View className="absolute bottom-[5px] flex-row gap-0.5">
          {marking.dots?.map(({ key, color }) => (
            <View
              key={key}
              testID="day-dot"
              className="size-[5px] rounded-full"
              style={{ backgroundColor: marking.selected ? onPrimary : color }}
            />
          ))}
        </View>
      </View>
    </Pressable>
  );
}
