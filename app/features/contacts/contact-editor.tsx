import type { ReactNode } from 'react';
import { FormTextField } from '../../ui';
import { EditorScreen } from '../editing/editor-screen';
import { useEditor } from '../editing/use-editor';
import { AddressFields } from './address-fields';
import { createContactFormSchema, toContactFormValues, type EditedContact } from './contact-form';
import { useSaveContact } from './use-save-contact';

export function ContactEditor({ contact }: { contact: EditedContact }): ReactNode {
  const editor = useEditor({
    schema: createContactFormSchema(contact),
    defaultValues: toContactFormValues(contact),
    access: 'member',
    saveValues: useSaveContact(contact),
  });
  return (
    <EditorScreen editor={editor}>
      <FormTextField
        control={editor.form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!contact.name}
        readOnly={!editor.isEditable}
      />
      <AddressFields editor={editor} field="phones" />
      <AddressFields editor={editor} field="emails" />
      <FormTextField
        control={editor.form.control}
        name="note"
        label="Note"
        hint="Only you and your team see this."
        multiline
        readOnly={!editor.isEditable}
      />
    </EditorScreen>
  );
}
