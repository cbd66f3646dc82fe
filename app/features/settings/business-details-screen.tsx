import { workspaceRoutes } from '@inbox/core/contract/workspace';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as v from 'valibot';
import { api, useBusiness } from '../../data';
import { FieldMessage, ListSection } from '../../ui';
import { EditorScreen } from '../editing/editor-screen';
import { EditorTextField } from '../editing/editor-text-field';
import { useEditor } from '../editing/use-editor';
import { TimeZoneRow } from './time-zone-row';

const detailsSchema = v.required(workspaceRoutes.updateWorkspace.input);

export function BusinessDetailsScreen(): ReactNode {
  const { name, timeZone } = useBusiness().workspace;
  const [updateWorkspace] = api.useUpdateWorkspaceMutation();
  const editor = useEditor({
    schema: detailsSchema,
    defaultValues: { name, timeZone },
    access: 'owner',
    saveValues: (input) => updateWorkspace(input).unwrap(),
  });
  const { field, fieldState } = useController({ control: editor.form.control, name: 'timeZone' });
  return (
    <EditorScreen editor={editor}>
      <EditorTextField
        editor={editor}
        name="name"
        label="Business name"
        hint="If you change it, check your greeting, auto-replies and signature too."
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <ListSection title="Time zone" footer="Your business hours follow it.">
        <TimeZoneRow value={field.value} isEditable={editor.isEditable} onChange={field.onChange} />
      </ListSection>
      <FieldMessage error={fieldState.error?.message} />
    </EditorScreen>
  );
}
