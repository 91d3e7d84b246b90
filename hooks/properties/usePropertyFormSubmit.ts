import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';

import {
  showErrorToast,
  showFailureToast,
  showInvalidFormToast,
  showSuccessToast,
} from '../../services/toast';
import { publishProperty } from '../../sync/publishing';
import type { PropertyFormValues } from '../../utils/properties/propertyFormSchema';
import { useAccount } from '../useAppData';
import { useExclusiveAction } from '../useExclusiveAction';
import { useOnlineAction } from '../useOnlineAction';
import { useRecord } from '../useRecords';
import type { PropertyEditor } from './usePropertyForm';

export type SubmitAction = 'save' | 'publish';

interface SubmitCallbacks {
  /** Brings the photos into view: they show a missing-photo error and the upload progress. */
  showPhotos: () => void;
  onSaved: () => void;
  onPublished: () => void;
}

interface PropertyFormSubmit {
  submitForm: (action: SubmitAction) => Promise<void>;
  runningAction: SubmitAction | null;
  publishErrorMessage: string | undefined;
}

export function usePropertyFormSubmit(
  editor: PropertyEditor,
  callbacks: SubmitCallbacks
): PropertyFormSubmit {
  const navigation = useNavigation();
  const account = useAccount();
  const status = useRecord('property', editor.propertyId)?.status ?? 'draft';
  const [lastAction, setLastAction] = useState<SubmitAction>('save');

  const publishing = useOnlineAction((id: string) => publishProperty(account, id), {
    onError(error) {
      // Publishing continues if the agent leaves the form, which then cannot show the error.
      if (!navigation.isFocused()) {
        showErrorToast(describePublishError(error));
      }
    },
  });

  async function saveForm(): Promise<void> {
    await editor.saveProperty();
    showSuccessToast(status === 'draft' ? t('propertyForm:draftSaved') : t('propertyForm:saved'));
    callbacks.onSaved();
  }

  async function publishForm(): Promise<void> {
    callbacks.showPhotos();
    // The draft is on disk before the first request, so a failure loses nothing.
    const propertyId = await editor.saveProperty();
    if (await publishing.run(propertyId)) {
      showSuccessToast(t('propertyForm:published'));
      callbacks.onPublished();
    }
  }

  function showErrors(errors: FieldErrors<PropertyFormValues>): void {
    showInvalidFormToast();
    // An invalid text field takes the focus, which scrolls to that field instead.
    if (errors.photoIds && Object.keys(errors).length === 1) {
      callbacks.showPhotos();
    }
  }

  const { run: submitForm, isRunning } = useExclusiveAction((action: SubmitAction) => {
    setLastAction(action);
    editor.setTargetStatus(action === 'publish' ? 'active' : status);
    const onValid = action === 'publish' ? publishForm : saveForm;
    return editor.form.handleSubmit(onValid, showErrors)().catch(showFailureToast);
  });

  return {
    submitForm,
    runningAction: isRunning ? lastAction : null,
    publishErrorMessage: publishing.error ? describePublishError(publishing.error) : undefined,
  };
}

function describePublishError({ message }: Error): string {
  return t('propertyForm:notPublished', { reason: message });
}
