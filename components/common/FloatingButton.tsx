import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { SHADOWS } from '../../constants/theme';
import { BrandGradient } from './BrandGradient';
import { Icon } from './Icon';

/** The bottom padding that lets a list's last row scroll above the button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

interface FloatingButtonProps {
  /** Read by screen readers; not displayed. */
  label: string;
  onPress: () => void;
}

export function FloatingButton({ label, onPress }: FloatingButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={SHADOWS.brand}
      className="absolute bottom-5 right-5 size-14 items-center justify-center overflow-hidden rounded-full active:opacity-70">
      <BrandGradient />
      <Icon name="add" size={30} color="onBrand" />
    </Pressable>
  );
}
