import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A row of actions fixed above the home indicator. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="border-t border-border bg-background" style={{ paddingBottom: insets.bottom }}>
      <View className="flex-row items-center gap-3 px-6 py-3">{children}</View>
    </View>
  );
}
