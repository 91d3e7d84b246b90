import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SlugField } from '../../components/auth/SlugField';
import { ActionButton } from '../../components/common/ActionButton';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { FormScreen } from '../../components/common/FormScreen';
import { FormTextField } from '../../components/common/FormTextField';
import { Section } from '../../components/common/Section';
import { RegionSection } from '../../components/profile/RegionSection';
import { useProfileForm } from '../../hooks/account/useProfileForm';
import { usePublicUrls } from '../../hooks/usePublicUrls';
import { useAgent } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { MAX_BIO_LENGTH } from '../../utils/account/profileSchema';

export function ProfileFormScreen({ route }: ScreenProps<'ProfileForm'>): ReactElement {
  const { t } = useTranslation(['profile', 'auth', 'common']);
  const agent = useAgent();
  const { baseUrl } = usePublicUrls();
  const { form, discardGuard, submit, isSubmitting, slugWarning } = useProfileForm();
  const { control } = form;

  return (
    <FormScreen
      title={t('form.title')}
      discardGuard={discardGuard}
      footer={
        <ActionButton
          label={t('common:actions.save')}
          isLoading={isSubmitting}
          onPress={submit}
          className="flex-1"
        />
      }>
      <Section title={t('form.publicSection')}>
        <FormTextField
          control={control}
          name="name"
          label={t('auth:fields.name')}
          isRequired
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="bio"
          label={t('form.bio')}
          placeholder={t('form.bioPlaceholder')}
          multiline
          characterLimit={MAX_BIO_LENGTH}
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('form.phone')}
          hint={t('form.phoneHint')}
          keyboardType="phone-pad"
          autoComplete="tel"
          autoFocus={route.params?.initialFocus === 'phone'}
        />
        <FormTextField
          control={control}
          name="licenceNumber"
          label={t('form.licenceNumber')}
          hint={t('form.licenceNumberHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <SlugField control={control} name="slug" baseUrl={baseUrl} currentSlug={agent.slug} />
      </Section>
      <RegionSection form={form} />
      <ConfirmDialog
        isVisible={slugWarning.isVisible}
        title={t('slugWarning.title')}
        message={t('slugWarning.message')}
        confirmLabel={t('slugWarning.confirm')}
        isDestructive
        onConfirm={slugWarning.confirm}
        onCancel={slugWarning.dismiss}
      />
    </FormScreen>
  );
}
