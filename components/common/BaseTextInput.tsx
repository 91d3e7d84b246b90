import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type ComponentType, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FONT_FAMILIES } from '../../constants/theme';
import { useColorTokens } from '../../hooks/useColorTokens';
import { IsInsideSheetContext } from './SheetModal';

export interface BaseTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

// It forwards its ref to a native TextInput, but declares the ref with gesture-handler's type.
const SheetTextInput = BottomSheetTextInput as ComponentType<BaseTextInputProps>;

/** The borderless input inside TextField and SearchBar. */
export function BaseTextInput({ style, ...inputProps }: BaseTextInputProps): ReactElement {
  const colors = useColorTokens();
  // A sheet moves above the keyboard only for its own input component.
  const Input = use(IsInsideSheetContext) ? SheetTextInput : TextInput;

  return (
    <Input
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      style={[styles.input, { color: colors.foreground }, style]}
      {...inputProps}
    />
  );
}

// BottomSheetTextInput does not take class names.
const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 16,
    paddingVertical: 12,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 16,
  },
});
