import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { Keyboard } from 'react-native';

import { useAndroidBackButton } from './useAndroidBackButton';

interface SheetPresentation {
  sheetRef: RefObject<BottomSheetModal | null>;
  /** Calls the latest `onClose`, and has a stable identity. */
  requestClose: () => void;
}

/** Presents a BottomSheetModal on mount and dismisses it on unmount. */
export function useSheetPresentation(onClose: () => void): SheetPresentation {
  const sheetRef = useRef<BottomSheetModal>(null);
  const onCloseRef = useRef<(() => void) | null>(null);
  const requestClose = useCallback(() => onCloseRef.current?.(), []);

  useEffect(() => {
    onCloseRef.current = onClose;
    // The closing animation ends after unmount, when `onClose` could close a newer sheet.
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);

  useEffect(() => {
    const sheet = sheetRef.current;
    Keyboard.dismiss();
    sheet?.present();
    return () => {
      Keyboard.dismiss();
      sheet?.dismiss();
    };
  }, []);

  useAndroidBackButton(requestClose);

  return { sheetRef, requestClose };
}
