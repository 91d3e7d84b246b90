import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { RoundIconButton } from './RoundIconButton';

const MAX_VALUE = 99;

interface NumberStepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
}

export function NumberStepper({ label, value, onChange }: NumberStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <AppText variant="label" className="flex-1">
        {label}
      </AppText>
      <RoundIconButton
        icon="remove"
        variant="tinted"
        label={t('form.decrease', { label })}
        isDisabled={value <= 0}
        onPress={() => onChange(value - 1)}
      />
      <AppText
        variant="header"
        aria-label={`${label}: ${value}`}
        accessibilityLiveRegion="polite"
        className="min-w-8 text-center">
        {value}
      </AppText>
      <RoundIconButton
        icon="add"
        variant="tinted"
        label={t('form.increase', { label })}
        isDisabled={value >= MAX_VALUE}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
