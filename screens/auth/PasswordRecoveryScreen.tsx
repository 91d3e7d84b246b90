import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuthScreen } from '../../components/auth/AuthScreen';
import { ACCOUNT_EMAIL_PROPS } from '../../components/auth/inputProps';
import { ActionButton } from '../../components/common/ActionButton';
import { FormError } from '../../components/common/FormError';
import { FormTextField } from '../../components/common/FormTextField';
import { useOnlineSubmit } from '../../hooks/useOnlineSubmit';
import { useApi } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { passwordRecoverySchema } from '../../utils/account/authSchemas';

export function PasswordRecoveryScreen({
  navigation,
  route,
}: ScreenProps<'PasswordRecovery'>): ReactElement {
  const { t } = useTranslation('auth');
  const api = useApi();
  const form = useForm({
    resolver: zodResolver(passwordRecoverySchema),
    defaultValues: { email: route.params.email },
  });
  const { submit, isSubmitting, errorMessage } = useOnlineSubmit(form, async ({ email }) => {
    await api.requestPasswordRecovery({ body: { email } });
    navigation.navigate('PasswordReset', { email });
  });
  const enterExistingCode = form.handleSubmit(({ email }) =>
    navigation.navigate('PasswordReset', { email })
  );

  return (
    <AuthScreen title={t('recovery.title')} subtitle={t('recovery.subtitle')} hasBackButton>
      <FormTextField
        control={form.control}
        name="email"
        label={t('fields.email')}
        {...ACCOUNT_EMAIL_PROPS}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <FormError message={errorMessage} />
      <ActionButton
        label={t('recovery.submit')}
        isLoading={isSubmitting}
        onPress={submit}
        className="mt-2"
      />
      <ActionButton
        label={t('recovery.hasCode')}
        variant="text"
        size="small"
        onPress={enterExistingCode}
      />
    </AuthScreen>
  );
}
