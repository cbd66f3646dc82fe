import { savedReplyContentSchema } from '@inbox/core/contract/saved-replies';
import type { SavedReply } from '@inbox/core/models/business';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { api, useBusiness } from '../../data';
import type { RootScreenProps } from '../../navigation/routes';
import { ListRow, ListSection, useSnackbar } from '../../ui';
import { EditorScreen } from '../editing/editor-screen';
import { EditorTextField } from '../editing/editor-text-field';
import { useAwaitMutation } from '../editing/use-await-mutation';
import { useEditor } from '../editing/use-editor';

export function SavedReplyScreen({ route }: RootScreenProps<'SavedReply'>): ReactNode {
  // One ID for the life of the screen makes a repeated Save idempotent.
  const [id] = useState(() => route.params.savedReplyId ?? randomUUID());
  const savedReply = useBusiness().savedReplies.find(
    (reply) => reply.id === route.params.savedReplyId,
  );
  const [putSavedReply] = api.usePutSavedReplyMutation();
  const [deleteSavedReply, { isLoading: isDeleting }] = api.useDeleteSavedReplyMutation();
  const awaitMutation = useAwaitMutation();
  const showSnackbar = useSnackbar();
  const editor = useEditor({
    schema: savedReplyContentSchema,
    defaultValues: savedReply ?? { title: '', body: '' },
    access: 'member',
    saveValues: (content) => putSavedReply({ id, ...content }).unwrap(),
  });

  async function deleteWithUndo(reply: SavedReply): Promise<void> {
    if (!(await awaitMutation(deleteSavedReply({ id })))) return;
    editor.leaveScreen();
    showSnackbar({
      message: `Deleted “${reply.title}”`,
      action: { label: 'Undo', onPress: () => awaitMutation(putSavedReply(reply)) },
    });
  }

  return (
    <EditorScreen editor={editor}>
      <EditorTextField
        editor={editor}
        name="title"
        label="Title"
        hint="Helps you find it. Customers don’t see it."
        autoFocus={!savedReply}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => editor.form.setFocus('body')}
      />
      <EditorTextField editor={editor} name="body" label="Reply" multiline />
      {savedReply && editor.isEditable && (
        <ListSection>
          <ListRow
            title="Delete saved reply"
            icon="trash-outline"
            color="danger"
            isDisabled={isDeleting}
            onPress={() => deleteWithUndo(savedReply)}
          />
        </ListSection>
      )}
    </EditorScreen>
  );
}
