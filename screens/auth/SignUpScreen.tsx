import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuthScreen } from '../../components/auth/AuthScreen';
import { ACCOUNT_EMAIL_PROPS, NEXT_FIELD_PROPS } from '../../components/auth/inputProps';
import { SlugField } from '../../components/auth/SlugField';
import { ActionButton } from '../../components/common/ActionButton';
import { FormError } from '../../components/common/FormError';
import { FormTextField } from '../../components/common/FormTextField';
import { useSessionActions } from '../../hooks/account/useSession';
import { useOnlineSubmit } from '../../hooks/useOnlineSubmit';
import { useServices } from '../../hooks/useServices';
import { MIN_PASSWORD_LENGTH, signUpSchema } from '../../utils/account/authSchemas';
import { suggestSlug } from '../../utils/account/slug';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { apiBaseUrl } = useServices();
  const { signUp } = useSessionActions();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { name: '', email: '', password: '', slug: '' },
  });
  const { control, setFocus, setValue, formState } = form;
  const { submit, isSubmitting, errorMessage } = useOnlineSubmit(form, signUp);
  const name = useWatch({ control, name: 'name' });
  const isSlugTouched = Boolean(formState.touchedFields.slug);

  const fillSuggestedSlug = useEffectEvent((suggestion: string) => {
    if (!isSlugTouched) setValue('slug', suggestion, { shouldValidate: formState.isSubmitted });
  });

  useEffect(() => {
    fillSuggestedSlug(suggestSlug(name));
  }, [name]);

  return (
    <AuthScreen title={t('signUp.title')} subtitle={t('signUp.subtitle')} hasBackButton>
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        isRequired
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        {...NEXT_FIELD_PROPS}
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('fields.email')}
        isRequired
        {...ACCOUNT_EMAIL_PROPS}
        {...NEXT_FIELD_PROPS}
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('fields.password')}
        isRequired
        hint={t('fields.passwordHint', { min: MIN_PASSWORD_LENGTH })}
        isPassword
        autoComplete="new-password"
        {...NEXT_FIELD_PROPS}
        onSubmitEditing={() => setFocus('slug')}
      />
      <SlugField control={control} name="slug" baseUrl={apiBaseUrl} />
      <FormError message={errorMessage} />
      <ActionButton
        label={t('signUp.submit')}
        isLoading={isSubmitting}
        onPress={submit}
        className="mt-2"
      />
    </AuthScreen>
  );
}
