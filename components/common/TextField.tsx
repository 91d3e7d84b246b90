import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { InputBox } from './InputBox';
import { RoundIconButton } from './RoundIconButton';

export interface TextFieldProps extends FieldProps, BaseTextInputProps {
  isPassword?: boolean;
  prefix?: string;
  suffix?: string;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
}

export function TextField({
  label,
  isRequired,
  error,
  hint,
  className,
  isPassword = false,
  prefix,
  suffix,
  characterLimit,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isMasked, setIsMasked] = useState(isPassword);
  const counter = characterLimit !== undefined && (
    <CharacterCounter count={inputProps.value?.length ?? 0} limit={characterLimit} />
  );

  return (
    <FieldFrame
      label={label}
      isRequired={isRequired}
      error={error}
      hint={hint}
      labelAccessory={counter}
      className={className}>
      <InputBox hasError={Boolean(error)} isFocused={isFocused}>
        {prefix ? (
          <AppText color="muted" weight="semibold" className="-mr-2 pl-4">
            {prefix}
          </AppText>
        ) : null}
        <BaseTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={isMasked}
          autoCapitalize={isPassword ? 'none' : 'sentences'}
          autoCorrect={!isPassword}
          style={inputProps.multiline && styles.multiline}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix ? (
          <AppText color="muted" weight="semibold" className="-ml-2 pr-4">
            {suffix}
          </AppText>
        ) : null}
        {isPassword && (
          <RoundIconButton
            icon={isMasked ? 'eye-outline' : 'eye-off-outline'}
            label={isMasked ? t('form.showPassword') : t('form.hidePassword')}
            color="muted"
            onPress={() => setIsMasked(!isMasked)}
            className="mr-1"
          />
        )}
      </InputBox>
    </FieldFrame>
  );
}

function CharacterCounter({ count, limit }: { count: number; limit: number }): ReactElement {
  return (
    <AppText variant="caption" color={count > limit ? 'error' : 'muted'}>
      {count}/{limit}
    </AppText>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 120, textAlignVertical: 'top' },
});
