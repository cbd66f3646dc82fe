import type { ReactNode } from 'react';
import { useController, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { ListSection, SwitchRow } from '../../ui';
import type { Editor } from '../editing/use-editor';

interface SwitchSectionProps<Values extends FieldValues, Output> {
  editor: Editor<Values, Output>;
  name: FieldPathByValue<Values, boolean>;
  title: string;
  hint: string;
}

/** A switch bound to the form field `name`, with its explanation. */
export function SwitchSection<Values extends FieldValues, Output>({
  editor,
  name,
  title,
  hint,
}: SwitchSectionProps<Values, Output>): ReactNode {
  const { value, onChange } = useController({ control: editor.form.control, name }).field;
  return (
    <ListSection footer={hint}>
      <SwitchRow
        title={title}
        value={value}
        isDisabled={!editor.isEditable}
        onValueChange={onChange}
      />
    </ListSection>
  );
}
