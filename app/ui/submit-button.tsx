import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Banner } from './banner';
import { Button, type ButtonProps } from './button';

interface SubmitButtonProps<Values extends FieldValues, Output> extends Pick<
  ButtonProps,
  'label' | 'variant' | 'onPress'
> {
  control: Control<Values, unknown, Output>;
}

/** A form's main button, under its root error: a failure that belongs to no single field. */
export function SubmitButton<Values extends FieldValues, Output>({
  control,
  ...buttonProps
}: SubmitButtonProps<Values, Output>): ReactNode {
  const { errors, isSubmitting } = useFormState({ control });
  const errorMessage = errors.root?.message;
  return (
    <>
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
      <Button isLoading={isSubmitting} {...buttonProps} />
    </>
  );
}
