import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from './BottomBar';
import { KeyboardSafeScrollView, type KeyboardSafeScrollViewProps } from './KeyboardSafeScrollView';
import { StackScreen, type StackScreenProps } from './StackScreen';

export interface ScrollScreenProps extends StackScreenProps {
  /** Buttons for a BottomBar below the scrolling content. */
  footer?: ReactNode;
  scrollViewRef?: KeyboardSafeScrollViewProps['ref'];
}

/** A StackScreen whose content is one scrolling column. */
export function ScrollScreen({
  footer,
  scrollViewRef,
  children,
  ...headerProps
}: ScrollScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <StackScreen {...headerProps}>
      <KeyboardSafeScrollView ref={scrollViewRef}>
        <View className="grow gap-6 p-6" style={{ marginBottom: footer ? 0 : insets.bottom }}>
          {children}
        </View>
      </KeyboardSafeScrollView>
      {footer && <BottomBar>{footer}</BottomBar>}
    </StackScreen>
  );
}
