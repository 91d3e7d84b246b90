import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While mounted, the back button calls `onPress` instead of leaving the screen. */
export function useAndroidBackButton(onPress: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
