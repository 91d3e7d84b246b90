import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useColorTokens } from '../../hooks/useColorTokens';

export interface ToggleSwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ToggleSwitch({ label, value, onChange }: ToggleSwitchProps): ReactElement {
  const colors = useColorTokens();
  return (
    <Switch
      // Switch ignores aria-label.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      hitSlop={8}
      thumbColor={colors.white}
      trackColor={{ false: colors.track, true: colors.primary }}
      ios_backgroundColor={colors.track}
      // On iOS, Switch defaults to `alignSelf: 'flex-start'`.
      className="self-center"
    />
  );
}
