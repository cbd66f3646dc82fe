import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

const serverErrorSchema = v.object({
  code: v.string(),
  message: v.string(),
  field: v.optional(v.string()),
});

/** Returns the message of an API error. Other errors are not written for users. */
export function getErrorMessage(error: unknown): string {
  return v.is(serverErrorSchema, error) ? error.message : 'Something went wrong. Try again.';
}

/** Sets `error` on the field that it names, or on the form's root, which `FormError` renders. */
function setServerError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const message = getErrorMessage(error);
  const field = v.is(serverErrorSchema, error) ? error.field : undefined;
  if (field !== undefined && get(form.getValues(), field) !== undefined) {
    form.setError(field as FieldPath<Values>, { message }, { shouldFocus: true });
  } else {
    form.setError('root', { message });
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
