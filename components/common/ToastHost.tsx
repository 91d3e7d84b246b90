import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { SHADOWS } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Clears the tab bar with the floating button above it, and a form's bottom bar. */
const BOTTOM_OFFSET = 144;
const KEYBOARD_OFFSET = 12;

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement {
  const isError = type === 'error';
  return (
    <View
      // The library keeps the last toast mounted off screen.
      aria-hidden={!isVisible}
      testID="toast"
      style={SHADOWS.raised}
      className="mx-6 flex-row items-center gap-2.5 rounded-[20px] border border-white/10 bg-toast px-4 py-3">
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        size={22}
        color={isError ? 'toastError' : 'brandEnd'}
      />
      <AppText variant="small" weight="semibold" color="white" className="shrink">
        {text1}
      </AppText>
    </View>
  );
}

const TOAST_RENDERERS: ToastConfig = { success: renderToast, error: renderToast };

/** Displays the messages of services/toast. Mounted once, above the navigator. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  // The library's own `avoidKeyboard` works only on iOS.
  const keyboardHeight = useKeyboardState((state) => state.height);
  const bottom = Math.max(insets.bottom + BOTTOM_OFFSET, keyboardHeight + KEYBOARD_OFFSET);

  return (
    <View className="pointer-events-none absolute inset-x-0 top-0" style={{ bottom }}>
      <Toast
        config={TOAST_RENDERERS}
        position="bottom"
        bottomOffset={0}
        avoidKeyboard={false}
        swipeable={false}
      />
    </View>
  );
}
