import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from './form-text-field';

export function FormEmailField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactNode {
  return <FormTextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}
