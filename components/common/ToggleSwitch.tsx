import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useColorTokens } from '../../hooks/useColorTokens';

export interface ToggleSwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function ToggleSwitch({
  label,
  value,
  onChange,
  isDisabled,
}: ToggleSwitchProps): ReactElement {
  const colors = useColorTokens();
  return (
    <Switch
      // Switch ignores aria-label.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      disabled={isDisabled}
      hitSlop={8}
      thumbColor={colors.white}
      trackColor={{ false: colors.track, true: colors.primary }}
      ios_backgroundColor={colors.track}
      // On iOS, Switch defaults to `alignSelf: 'flex-start'`.
      className="self-center"
    />
  );
}
