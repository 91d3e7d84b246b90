import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { showFailureToast, showInvalidFormToast } from '../services/toast';
import { useDiscardGuard, type DiscardGuard } from './useDiscardGuard';
import { useExclusiveAction } from './useExclusiveAction';

export interface FormSubmit {
  submit: () => void;
  /** Stays true during the closing transition, where a second tap would save twice. */
  isSubmitting: boolean;
  discardGuard: DiscardGuard;
}

/** Validates a record's `form` and runs `save`. After a failure, the form keeps its values. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<void>
): FormSubmit {
  const discardGuard = useDiscardGuard(form.formState.isDirty);
  const { run, isRunning } = useExclusiveAction(form.handleSubmit(save, showInvalidFormToast));

  return {
    submit: () => void run().catch(showFailureToast),
    isSubmitting: isRunning || discardGuard.isClosing,
    discardGuard,
  };
}
