import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

export interface DiscardGuard {
  isPrompting: boolean;
  discardChanges: () => void;
  keepEditing: () => void;
  /** Turns the prompt off. Call it after a save, before navigating away. */
  allowLeaving: () => void;
}

/** Intercepts the header's Back button, Android's back button and the swipe-back gesture. */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => void): DiscardGuard {
  const navigation = useNavigation();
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

  const allowLeaving = useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);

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
    allowLeaving,
  };
}
