import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { ToggleSwitch, type ToggleSwitchProps } from './ToggleSwitch';

interface SwitchRowProps extends ToggleSwitchProps {
  description?: string;
  className?: string;
}

export function SwitchRow({
  description,
  className,
  ...switchProps
}: SwitchRowProps): ReactElement {
  return (
    <View className={clsx('min-h-14 flex-row items-center gap-3 py-3', className)}>
      <View className="flex-1">
        <AppText variant="label">{switchProps.label}</AppText>
        {description ? (
          <AppText variant="small" color="muted">
            {description}
          </AppText>
        ) : null}
      </View>
      <ToggleSwitch {...switchProps} />
    </View>
  );
}
