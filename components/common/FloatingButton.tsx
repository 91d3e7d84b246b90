import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { SHADOWS } from '../../constants/theme';
import { AppText } from './AppText';
import { BrandGradient } from './BrandGradient';
import { Icon } from './Icon';

/** The bottom padding that lets a list's last row scroll above the button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

interface FloatingButtonProps {
  label: string;
  /** By default, only screen readers get the label. */
  isLabelVisible?: boolean;
  onPress: () => void;
}

export function FloatingButton({
  label,
  isLabelVisible = false,
  onPress,
}: FloatingButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={SHADOWS.brand}
      className="absolute bottom-5 right-5 h-14 min-w-14 flex-row items-center justify-center gap-1 overflow-hidden rounded-full px-3 active:opacity-70">
      <BrandGradient />
      <Icon name="add" size={30} color="onBrand" />
      {isLabelVisible && (
        <AppText weight="bold" color="onBrand" maxFontSizeMultiplier={1.3} className="pr-2">
          {label}
        </AppText>
      )}
    </Pressable>
  );
}
