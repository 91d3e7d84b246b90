import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.4;
const REPEAT_FOREVER = -1;

interface LoadingSkeletonProps {
  className?: string;
  children: ReactNode;
}

/** Pulses its SkeletonBlocks together. Reanimated skips the animation under reduced motion. */
export function LoadingSkeleton({ className, children }: LoadingSkeletonProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fadeOut = withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fadeOut, REPEAT_FOREVER, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={pulseStyle}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}
