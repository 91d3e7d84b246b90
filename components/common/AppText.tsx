import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

const WEIGHT_CLASSES = {
  normal: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  primary: 'text-primary',
  success: 'text-success',
  warning: 'text-warning',
  error: 'text-error',
  onBrand: 'text-on-brand',
  onPrimary: 'text-on-primary',
  white: 'text-white',
};

// Large variants scale less with the system's text size, as the platforms' own titles do.
const VARIANTS = {
  pageTitle: { sizeClass: 'text-3xl/10', weight: 'bold', maxScale: 1.3 },
  metric: { sizeClass: 'text-2xl', weight: 'bold', maxScale: 1.4 },
  title: { sizeClass: 'text-xl', weight: 'bold', maxScale: 1.6 },
  header: { sizeClass: 'text-lg/6', weight: 'bold', maxScale: 1.6 },
  label: { sizeClass: 'text-base', weight: 'semibold', maxScale: 2 },
  body: { sizeClass: 'text-base', weight: 'normal', maxScale: 2 },
  small: { sizeClass: 'text-sm', weight: 'normal', maxScale: 2 },
  caption: { sizeClass: 'text-xs', weight: 'medium', maxScale: 2 },
} as const;

export type TextColor = keyof typeof COLOR_CLASSES;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
  weight?: keyof typeof WEIGHT_CLASSES;
}

export function AppText({
  variant = 'body',
  color = 'foreground',
  weight = VARIANTS[variant].weight,
  className,
  ...textProps
}: AppTextProps): ReactElement {
  const { sizeClass, maxScale } = VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      className={clsx(sizeClass, WEIGHT_CLASSES[weight], COLOR_CLASSES[color], className)}
      {...textProps}
    />
  );
}
