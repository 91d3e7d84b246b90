import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useCallback,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheetPresentation } from '../../hooks/useSheetPresentation';
import { AppText } from './AppText';
import { RoundIconButton } from './RoundIconButton';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const TOP_MARGIN = 8;

export const IsInsideSheetContext = createContext(false);

interface SheetModalProps {
  title: string;
  onClose: () => void;
  isFullHeight?: boolean;
  children: ReactNode;
}

/** The frame shared by every sheet. It is presented for as long as it is mounted. */
export function SheetModal({
  title,
  onClose,
  isFullHeight = false,
  children,
}: SheetModalProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { sheetRef, requestClose } = useSheetPresentation(onClose);
  const renderHeader = useCallback(
    () => <SheetHeader title={title} onClose={requestClose} />,
    [title, requestClose]
  );

  return (
    <BottomSheetModal
      ref={sheetRef}
      onDismiss={requestClose}
      stackBehavior="push"
      topInset={insets.top + TOP_MARGIN}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      // By default the sheet is one accessibility element, which hides its controls from VoiceOver.
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={renderHeader}>
      <IsInsideSheetContext value>{children}</IsInsideSheetContext>
    </BottomSheetModal>
  );
}

function SheetHeader({ title, onClose }: Pick<SheetModalProps, 'title' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1 py-2">
      <View className="h-1 w-10 self-center rounded-full bg-track" />
      <View className="flex-row items-center pl-6 pr-3">
        <AppText variant="title" role="heading" className="flex-1">
          {title}
        </AppText>
        <RoundIconButton icon="close" label={t('actions.close')} color="muted" onPress={onClose} />
      </View>
    </View>
  );
}

function SheetContainer({ children }: PropsWithChildren): ReactElement {
  return (
    <View accessibilityViewIsModal style={styles.container} testID="sheet">
      {children}
    </View>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="rounded-t-3xl bg-background" />;
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
