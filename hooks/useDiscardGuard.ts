import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useAppData } from './useAppData';

export interface DiscardGuard {
  isPrompting: boolean;
  discardChanges: () => void;
  keepEditing: () => void;
  /** Closes the form without the prompt, by going back unless `navigate` is given. */
  closeForm: (navigate?: () => void) => void;
  isClosing: boolean;
}

/**
 * Protects unsaved changes from the header's Back button, Android's back button, the swipe-back
 * gesture and the expiry of the session.
 */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => void): DiscardGuard {
  const navigation = useNavigation();
  const { session } = useAppData();
  const [isClosing, setIsClosing] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  // A ref, because the caller navigates in the same tick, before any state update renders.
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  useEffect(
    () => (hasChanges && !isClosing ? session.deferExpiry() : undefined),
    [hasChanges, isClosing, session]
  );

  function closeForm(navigate = navigation.goBack): void {
    // After a slow save another screen may be in front, and going back would close that one.
    if (!navigation.isFocused()) return;
    isLeavingAllowed.current = true;
    setIsClosing(true);
    navigate();
  }

  function discardChanges(): void {
    if (!blockedAction) return;
    setBlockedAction(null);
    onDiscard?.();
    navigation.dispatch(blockedAction);
  }

  return {
    isPrompting: blockedAction !== null,
    discardChanges,
    keepEditing: () => setBlockedAction(null),
    closeForm,
    isClosing,
  };
}
