import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { showSuccessToast } from '../../services/toast';
import {
  getProfileFormValues,
  profileSchema,
  type ProfileFields,
  type ProfileFormValues,
} from '../../utils/account/profileSchema';
import { getChangedFields } from '../../utils/changedFields';
import { useFormSubmit, type FormSubmit } from '../useFormSubmit';
import { useOnlineAction } from '../useOnlineAction';
import { useAgent, useRecordActions } from '../useRecords';
import { useApi } from '../useServices';

export type ProfileForm = UseFormReturn<ProfileFormValues, unknown, ProfileFields>;

interface ProfileFormState extends FormSubmit {
  form: ProfileForm;
  /** Opens instead of saving when the slug has changed. */
  slugWarning: { isVisible: boolean; confirm: () => void; dismiss: () => void };
}

export function useProfileForm(): ProfileFormState {
  const api = useApi();
  const { updateRecord, storeRecord } = useRecordActions();
  // Changes are measured from the agent as the form opened, so a value pulled since then survives.
  const [initialAgent] = useState(useAgent());
  const [isWarningVisible, setIsWarningVisible] = useState(false);
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: getProfileFormValues(initialAgent),
  });
  const { submit, isSubmitting, discardGuard } = useFormSubmit(form, saveProfile);

  // Only the server knows whether a slug is free, so this change bypasses the outbox.
  const slugChange = useOnlineAction(
    async (slug: string) => {
      const { data: agent } = await api.updateAgent({ body: { slug } });
      await storeRecord('agent', agent);
    },
    {
      onError: ({ message, fieldErrors }) =>
        form.setError('slug', { message: fieldErrors.slug ?? message }, { shouldFocus: true }),
    }
  );

  async function saveProfile(fields: ProfileFields): Promise<void> {
    setIsWarningVisible(false);
    const { slug, ...changes } = getChangedFields(initialAgent, fields);
    if (slug !== undefined) {
      const isSlugSaved = await slugChange.run(slug);
      if (!isSlugSaved) return;
    }
    await updateRecord('agent', initialAgent.id, changes);
    showSuccessToast(t('profile:form.saved', { lng: fields.locale }));
    discardGuard.closeForm();
  }

  function submitUnlessSlugChanged(): void {
    const { data: fields } = profileSchema.safeParse(form.getValues());
    if (fields && fields.slug !== initialAgent.slug) {
      setIsWarningVisible(true);
    } else {
      submit();
    }
  }

  return {
    form,
    discardGuard,
    submit: submitUnlessSlugChanged,
    isSubmitting,
    slugWarning: {
      isVisible: isWarningVisible,
      confirm: submit,
      dismiss: () => setIsWarningVisible(false),
    },
  };
}
