import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface ChipRowProps {
  className?: string;
  children: ReactNode;
}

/** One line of chips that scrolls sideways, from edge to edge of the screen. */
export function ChipRow({ className, children }: ChipRowProps): ReactElement {
  return (
    <View className={className}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-6">
        {children}
      </ScrollView>
    </View>
  );
}
