import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from '../../ui';
import type { Editor } from './use-editor';

interface EditorTextFieldProps<Values extends FieldValues, Output> extends Omit<
  FormTextFieldProps<Values, Output>,
  'control' | 'readOnly'
> {
  editor: Editor<Values, Output>;
}

export function EditorTextField<Values extends FieldValues, Output>({
  editor,
  ...fieldProps
}: EditorTextFieldProps<Values, Output>): ReactNode {
  return (
    <FormTextField control={editor.form.control} readOnly={!editor.isEditable} {...fieldProps} />
  );
}
