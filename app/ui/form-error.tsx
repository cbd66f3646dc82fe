import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Banner } from './banner';

/** Renders the form's root error: a failure that belongs to no single field. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactNode {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner tone="danger" message={message} /> : null;
}
