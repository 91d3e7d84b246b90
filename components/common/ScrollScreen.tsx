import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from './BottomBar';
import { KeyboardSafeScrollView } from './KeyboardSafeScrollView';
import { StackScreen, type StackScreenProps } from './StackScreen';

export interface ScrollScreenProps extends StackScreenProps {
  /** Buttons for a BottomBar below the scrolling content. */
  footer?: ReactNode;
}

/** A StackScreen whose content is one scrolling column. */
export function ScrollScreen({
  footer,
  children,
  ...headerProps
}: ScrollScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <StackScreen {...headerProps}>
      <KeyboardSafeScrollView>
        <View className="grow gap-6 p-6" style={{ marginBottom: footer ? 0 : insets.bottom }}>
          {children}
        </View>
      </KeyboardSafeScrollView>
      {footer && <BottomBar>{footer}</BottomBar>}
    </StackScreen>
  );
}
