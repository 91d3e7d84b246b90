import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { AppText } from './AppText';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { InputBox } from './InputBox';
import { RoundIconButton } from './RoundIconButton';

export interface SelectFieldProps extends FieldProps {
  valueText: string | null;
  placeholder?: string;
  icon?: IconName;
  hasChevron?: boolean;
  onPress: () => void;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
}

/** A button that looks like an input and opens a picker. */
export function SelectField({
  valueText,
  placeholder,
  icon,
  hasChevron = true,
  onPress,
  onClear,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const { label, error } = fieldProps;
  const displayedText = valueText ?? placeholder ?? t('form.select');
  const canClear = onClear !== undefined && valueText !== null;

  return (
    <FieldFrame {...fieldProps}>
      <InputBox hasError={Boolean(error)}>
        <Pressable
          role="button"
          aria-label={label}
          aria-valuetext={displayedText}
          onPress={() => onPress()}
          className="flex-1 flex-row items-center gap-2 self-stretch px-4 py-3 active:opacity-70">
          {icon && <Icon name={icon} color="muted" />}
          <AppText
            weight="medium"
            color={valueText === null ? 'muted' : 'foreground'}
            numberOfLines={2}
            className="flex-1">
            {displayedText}
          </AppText>
          {hasChevron && !canClear && <Icon name="chevron-down" size={18} color="muted" />}
        </Pressable>
        {canClear && (
          <RoundIconButton
            icon="close-circle"
            label={t('form.clearField', { label })}
            color="muted"
            onPress={onClear}
            className="mr-1"
          />
        )}
      </InputBox>
    </FieldFrame>
  );
}
