import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuthScreen } from '../../components/auth/AuthScreen';
import { ActionButton } from '../../components/common/ActionButton';
import { FormError } from '../../components/common/FormError';
import { FormTextField } from '../../components/common/FormTextField';
import { Notice } from '../../components/common/Notice';
import { useSessionActions } from '../../hooks/account/useSession';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useOnlineSubmit } from '../../hooks/useOnlineSubmit';
import { useApi } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { showFailureToast, showSuccessToast } from '../../services/toast';
import {
  MIN_PASSWORD_LENGTH,
  passwordResetSchema,
  RECOVERY_CODE_LENGTH,
} from '../../utils/account/authSchemas';

export function PasswordResetScreen({
  navigation,
  route,
}: ScreenProps<'PasswordReset'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const api = useApi();
  const { signIn } = useSessionActions();
  const form = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { code: '', password: '' },
  });

  const { submit, isSubmitting, errorMessage } = useOnlineSubmit(
    form,
    async ({ code, password }) => {
      await api.resetPassword({ body: { email, code, password } });
      showSuccessToast(t('reset.done'));
      // The code is used up, so a failed sign-in can only be retried on the Sign in screen.
      await signIn({ email, password }).catch(() => navigation.popToTop());
    }
  );

  const resend = useOnlineAction(
    async () => {
      await api.requestPasswordRecovery({ body: { email } });
      showSuccessToast(t('reset.resent'));
    },
    { onError: showFailureToast }
  );

  return (
    <AuthScreen
      title={t('reset.title')}
      subtitle={t('reset.subtitle', { email, length: RECOVERY_CODE_LENGTH })}
      hasBackButton>
      <Notice message={t('recovery.sent')} />
      <FormTextField
        control={form.control}
        name="code"
        label={t('fields.code')}
        keyboardType="number-pad"
        autoComplete="one-time-code"
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('fields.newPassword')}
        hint={t('fields.passwordHint', { min: MIN_PASSWORD_LENGTH })}
        isPassword
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormError message={errorMessage} />
      <ActionButton
        label={t('reset.submit')}
        isLoading={isSubmitting}
        onPress={submit}
        className="mt-2"
      />
      <ActionButton
        label={t('reset.resend')}
        variant="text"
        size="small"
        isLoading={resend.isRunning}
        onPress={resend.run}
      />
    </AuthScreen>
  );
}
