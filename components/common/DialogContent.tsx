import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';

export interface DialogContentProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Extra content, between the message and the buttons. */
  children?: ReactNode;
}

/** A dialog and its backdrop, which fills the parent view. */
export function DialogContent({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  isConfirmDisabled = false,
  onConfirm,
  onCancel,
  children,
}: DialogContentProps): ReactElement {
  const { t } = useTranslation();

  return (
    <DialogBackdrop>
      <View
        role="alertdialog"
        testID="dialog"
        onAccessibilityEscape={onCancel}
        className="w-full max-w-sm gap-4 rounded-3xl bg-card p-6">
        <View className="gap-2">
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText color="muted">{message}</AppText>
        </View>
        {children}
        {/* Labels too long for one row stack, with the confirm button on top. */}
        <View className="mt-2 flex-row flex-wrap-reverse gap-3">
          <ActionButton
            label={cancelLabel ?? t('actions.cancel')}
            variant="secondary"
            isDisabled={isLoading}
            onPress={onCancel}
            className="min-w-[46%] grow"
          />
          <ActionButton
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
            className="min-w-[46%] grow"
          />
        </View>
      </View>
    </DialogBackdrop>
  );
}

/** Dims the screen and centers the dialog in the space above the keyboard. */
function DialogBackdrop({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-black/50"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow items-center justify-center p-6">
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
