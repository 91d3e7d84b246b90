import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { SHADOWS } from '../../constants/theme';

interface CardProps {
  variant?: 'bordered' | 'raised';
  /** Makes the whole card one button. */
  onPress?: () => void;
  className?: string;
  children: ReactNode;
}

export function Card({
  variant = 'bordered',
  onPress,
  className,
  children,
}: CardProps): ReactElement {
  const isRaised = variant === 'raised';
  const style = isRaised ? SHADOWS.card : undefined;
  const cardClass = clsx(
    'rounded-2xl border bg-card p-4',
    isRaised ? 'border-border/50' : 'border-border',
    className
  );

  if (!onPress) {
    return (
      <View style={style} className={cardClass}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={style}
      className={clsx(cardClass, 'active:opacity-70')}>
      {children}
    </Pressable>
  );
}
