import { workspaceRoutes } from '@inbox/core/contract/workspace';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import * as v from 'valibot';
import { api, useBusiness } from '../../data';
import { FieldMessage, Text } from '../../ui';
import { EditorScreen } from '../editing/editor-screen';
import { EditorTextField } from '../editing/editor-text-field';
import { useEditor } from '../editing/use-editor';
import { TimeZoneField } from './time-zone-field';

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
  return (
    <EditorScreen editor={editor}>
      <EditorTextField
        editor={editor}
        name="name"
        label="Business name"
        hint="If you change it, check your greeting, auto-replies and signature too."
        autoCapitalize="words"
      />
      <Text role="heading" variant="callout" weight="600">
        Time zone
      </Text>
      <Controller
        control={editor.form.control}
        name="timeZone"
        render={({ field, fieldState }) => (
          <>
            <FieldMessage error={fieldState.error?.message} />
            <TimeZoneField value={field.value} onChange={field.onChange} />
          </>
        )}
      />
    </EditorScreen>
  );
}
