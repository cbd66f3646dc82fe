import type { ReactNode } from 'react';
import { EditorScreen } from '../editing/editor-screen';
import { EditorTextField } from '../editing/editor-text-field';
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
      <EditorTextField
        editor={editor}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={!contact.name}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => editor.form.setFocus('phones.0.address')}
      />
      <AddressFields editor={editor} field="phones" />
      <AddressFields editor={editor} field="emails" />
      <EditorTextField
        editor={editor}
        name="note"
        label="Note"
        hint="Only you and your team see this."
        multiline
      />
    </EditorScreen>
  );
}
