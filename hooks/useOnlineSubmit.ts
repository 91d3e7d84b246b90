import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import type { RequestError } from '../services/api/requestError';
import { useOnlineAction } from './useOnlineAction';

interface OnlineSubmit {
  submit: () => void;
  isSubmitting: boolean;
  /** A refusal or failure that belongs to no single field. */
  errorMessage: string | undefined;
}

/** Validates `form`, runs an `action` that needs the server, and shows a refusal on its fields. */
export function useOnlineSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  action: (values: Output) => Promise<void>
): OnlineSubmit {
  const { run, isRunning } = useOnlineAction(action, {
    onError: (error) => showServerError(form, error),
  });

  return {
    submit: () => void form.handleSubmit((values) => run(values))(),
    isSubmitting: isRunning,
    errorMessage: form.formState.errors.root?.message,
  };
}

function showServerError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { message, fieldErrors }: RequestError
): void {
  const invalidFieldNames = Object.keys(fieldErrors).filter(
    (name): name is FieldPath<Values> => name in form.getValues()
  );
  for (const name of invalidFieldNames) {
    form.setError(name, { message: fieldErrors[name] }, { shouldFocus: true });
  }
  if (invalidFieldNames.length === 0) form.setError('root', { message });
}
