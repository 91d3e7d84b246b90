import clsx from 'clsx';
import { readableColorIsBlack } from 'color2k';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Swatch } from '../../constants/miniSiteSwatches';
import { normalizeHexColor } from '../../utils/account/miniSiteTheme';
import type { Agent } from '../../utils/records';
import { BaseTextInput } from '../common/BaseTextInput';
import { FieldFrame } from '../common/FieldFrame';
import { Icon } from '../common/Icon';
import { InputBox } from '../common/InputBox';

interface ColorFieldProps {
  control: Control<Agent['theme']>;
  name: 'primary' | 'accent';
  swatches: readonly Swatch[];
}

/** A hex input with swatches that fill it in. */
export function ColorField({ control, name, swatches }: ColorFieldProps): ReactElement {
  const { t } = useTranslation('profile');
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const selectedColor = normalizeHexColor(value);
  const label = t(`style.${name}`);

  const hexInput = (
    <View className="w-32">
      <InputBox hasError={fieldState.invalid}>
        <BaseTextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          placeholder="#RRGGBB"
          maxFontSizeMultiplier={1.2}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
      </InputBox>
    </View>
  );

  return (
    <FieldFrame label={label} labelAccessory={hexInput} error={fieldState.error?.message}>
      <View className="flex-row justify-between">
        {swatches.map((swatch) => (
          <SwatchButton
            key={swatch.name}
            swatch={swatch}
            isSelected={swatch.color === selectedColor}
            onPress={() => onChange(swatch.color)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

interface SwatchButtonProps {
  swatch: Swatch;
  isSelected: boolean;
  onPress: () => void;
}

function SwatchButton({ swatch, isSelected, onPress }: SwatchButtonProps): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <Pressable
      role="radio"
      aria-label={t(`style.swatches.${swatch.name}`)}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'size-11 rounded-full border-2 p-0.5 active:opacity-70',
        isSelected ? 'border-foreground' : 'border-transparent'
      )}>
      <View
        className="flex-1 items-center justify-center rounded-full border border-foreground/10"
        style={{ backgroundColor: swatch.color }}>
        {isSelected && (
          <Icon name="checkmark" color={readableColorIsBlack(swatch.color) ? 'black' : 'white'} />
        )}
      </View>
    </Pressable>
  );
}
