import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { showFailureToast, showInvalidFormToast, showSuccessToast } from '../../services/toast';
import {
  getProfileFormValues,
  profileSchema,
  type ProfileFields,
  type ProfileFormValues,
} from '../../utils/account/profileSchema';
import { getChangedFields } from '../../utils/changedFields';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useOnlineAction } from '../useOnlineAction';
import { useAgent, useRecordActions } from '../useRecords';
import { useApi } from '../useServices';

export type ProfileForm = UseFormReturn<ProfileFormValues, unknown, ProfileFields>;

interface ProfileFormState {
  form: ProfileForm;
  discardGuard: DiscardGuard;
  submit: () => Promise<void>;
  /** Opens instead of saving when the slug has changed. */
  slugWarning: { isVisible: boolean; confirm: () => Promise<void>; dismiss: () => void };
}

export function useProfileForm(): ProfileFormState {
  const navigation = useNavigation();
  const api = useApi();
  const { updateRecord, storeRecord } = useRecordActions();
  // Changes are measured from the agent as the form opened, so a value pulled since then survives.
  const [initialAgent] = useState(useAgent());
  const [isWarningVisible, setIsWarningVisible] = useState(false);
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: getProfileFormValues(initialAgent),
  });
  const discardGuard = useDiscardGuard(form.formState.isDirty);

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
    discardGuard.allowLeaving();
    navigation.goBack();
  }

  async function saveUnlessSlugChanged(fields: ProfileFields): Promise<void> {
    if (fields.slug === initialAgent.slug) {
      await saveProfile(fields);
    } else {
      setIsWarningVisible(true);
    }
  }

  return {
    form,
    discardGuard,
    submit: () =>
      form.handleSubmit(saveUnlessSlugChanged, showInvalidFormToast)().catch(showFailureToast),
    slugWarning: {
      isVisible: isWarningVisible,
      confirm: () => form.handleSubmit(saveProfile)().catch(showFailureToast),
      dismiss: () => setIsWarningVisible(false),
    },
  };
}
