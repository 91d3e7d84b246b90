import type { TextInputProps } from 'react-native';

/** The return key moves to the next field and leaves the keyboard open. */
export const NEXT_FIELD_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
} satisfies TextInputProps;

export const ACCOUNT_EMAIL_PROPS = {
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'email',
  // iOS pairs a saved password with the field marked as the user name.
  textContentType: 'username',
} satisfies TextInputProps;
