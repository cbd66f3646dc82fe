import type { ReactNode } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './text-field';

export interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null | undefined>;
  /** Rewrites the text as it is typed. */
  normalizeText?: (typed: string) => string;
}

/** A `TextField` bound to the react-hook-form field `name`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  normalizeText = (typed) => typed,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={(typed) => field.onChange(normalizeText(typed))}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...textFieldProps}
        />
      )}
    />
  );
}
