import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuthScreen } from '../../components/auth/AuthScreen';
import { ExpiredSessionNotice } from '../../components/auth/ExpiredSessionNotice';
import { ACCOUNT_EMAIL_PROPS, NEXT_FIELD_PROPS } from '../../components/auth/inputProps';
import { ActionButton } from '../../components/common/ActionButton';
import { FormError } from '../../components/common/FormError';
import { FormTextField } from '../../components/common/FormTextField';
import { useExpiredAccount, useSessionActions } from '../../hooks/account/useSession';
import { useOnlineSubmit } from '../../hooks/useOnlineSubmit';
import type { ScreenProps } from '../../navigation/routes';
import { signInSchema } from '../../utils/account/authSchemas';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const { signIn } = useSessionActions();
  const expiredAccount = useExpiredAccount();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: expiredAccount?.email ?? '', password: '' },
  });
  const { submit, isSubmitting, errorMessage } = useOnlineSubmit(form, signIn);

  return (
    <AuthScreen title={t('signIn.title')} subtitle={t('signIn.subtitle')}>
      {expiredAccount && <ExpiredSessionNotice unsyncedCount={expiredAccount.unsyncedCount} />}
      <FormTextField
        control={form.control}
        name="email"
        label={t('fields.email')}
        {...ACCOUNT_EMAIL_PROPS}
        {...NEXT_FIELD_PROPS}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('fields.password')}
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <ActionButton
        label={t('signIn.forgotPassword')}
        variant="text"
        size="small"
        onPress={() => navigation.navigate('PasswordRecovery', { email: form.getValues('email') })}
        className="-my-2 -mr-4 self-end"
      />
      <FormError message={errorMessage} />
      <ActionButton label={t('signIn.submit')} isLoading={isSubmitting} onPress={submit} />
      <ActionButton
        label={t('signIn.signUp')}
        variant="outline"
        onPress={() => navigation.navigate('SignUp')}
      />
    </AuthScreen>
  );
}
