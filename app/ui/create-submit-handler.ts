import { apiErrorSchema } from '@inbox/core/contract/route';
import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import * as v from 'valibot';
import { getErrorMessage } from './get-error-message';

/** Sets `error` on the field that it names, or on the form's root, which `SubmitButton` shows. */
function setServerError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const message = getErrorMessage(error);
  const field = v.is(apiErrorSchema, error) ? error.field : undefined;
  if (field !== undefined && get(form.getValues(), field) !== undefined) {
    form.setError(field as FieldPath<Values>, { message }, { shouldFocus: true });
  } else {
    form.setError('root', { message });
    // The keyboard would cover the message.
    Keyboard.dismiss();
  }
}

/** Returns a handler that validates `form`, calls `submit`, and shows its error in the form. */
export function createSubmitHandler<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  submit: (output: Output) => Promise<void>,
): () => void {
  const submitForm = form.handleSubmit((output) =>
    submit(output).catch((error: unknown) => setServerError(form, error)),
  );
  return () => {
    // The keyboard's return key stays enabled while a request is under way.
    if (!form.formState.isSubmitting) void submitForm();
  };
}
