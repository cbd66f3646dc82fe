import { teamRoutes } from '@inbox/core/contract/team';
import type { ReactNode } from 'react';
import { api, useCurrentMember } from '../../data';
import { EditorScreen } from '../editing/editor-screen';
import { EditorTextField } from '../editing/editor-text-field';
import { useEditor } from '../editing/use-editor';

export function DisplayNameScreen(): ReactNode {
  const { displayName } = useCurrentMember();
  const [updateDisplayName] = api.useUpdateDisplayNameMutation();
  const editor = useEditor({
    schema: teamRoutes.updateDisplayName.input,
    defaultValues: { displayName },
    access: 'member',
    saveValues: (input) => updateDisplayName(input).unwrap(),
  });
  return (
    <EditorScreen editor={editor}>
      <EditorTextField
        editor={editor}
        name="displayName"
        label="Name"
        hint="Shown in the inbox on the replies and calls you handle."
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={editor.submitForm}
      />
    </EditorScreen>
  );
}
