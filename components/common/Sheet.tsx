import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetModal } from './SheetModal';

export interface SheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet as tall as its content. `children` render in a portal that updates one frame late,
 * so a text input's state belongs in a child component.
 */
export function Sheet({ title, isVisible, onClose, children }: SheetProps): ReactElement | null {
  const insets = useSafeAreaInsets();

  if (!isVisible) return null;
  return (
    <SheetModal title={title} onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View className="gap-4 px-6 pb-6 pt-2" style={{ marginBottom: insets.bottom }}>
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetModal>
  );
}
