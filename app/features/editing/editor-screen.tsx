import type { PropsWithChildren, ReactNode } from 'react';
import { Banner, Button, FormScreen } from '../../ui';
import { EditNotice } from './edit-notice';
import type { EditorState } from './use-editor';

export function EditorScreen({
  editor,
  children,
}: PropsWithChildren<{ editor: EditorState }>): ReactNode {
  const footer = (
    <>
      {editor.errorMessage !== undefined && <Banner tone="danger" message={editor.errorMessage} />}
      <Button label="Save" isLoading={editor.isSaving} onPress={editor.submitForm} />
    </>
  );
  return (
    <FormScreen footer={editor.isEditable && footer}>
      <EditNotice restriction={editor.restriction} />
      {children}
    </FormScreen>
  );
}
