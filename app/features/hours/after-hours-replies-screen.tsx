import { hoursSettingsSchema } from '@inbox/core/contract/hours';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useBusiness } from '../../data';
import { FormTextField } from '../../ui';
import { EditorScreen } from '../editing/editor-screen';
import { SwitchSection } from './switch-section';
import { useHoursEditor } from './use-hours-editor';

const formSchema = v.pick(hoursSettingsSchema, [
  'afterHoursSms',
  'afterHoursEmail',
  'urgentEnabled',
]);

export function AfterHoursRepliesScreen(): ReactNode {
  const editor = useHoursEditor(formSchema, useBusiness().hours);
  return (
    <EditorScreen editor={editor}>
      <FormTextField
        control={editor.form.control}
        name="afterHoursSms"
        label="Reply to texts"
        hint="Sent while you’re closed, at most once in 12 hours to each person. Leave it empty to send nothing."
        multiline
        readOnly={!editor.isEditable}
      />
      <FormTextField
        control={editor.form.control}
        name="afterHoursEmail"
        label="Reply to email"
        hint="Newsletters and other automatic mail get no reply."
        multiline
        readOnly={!editor.isEditable}
      />
      <SwitchSection
        editor={editor}
        name="urgentEnabled"
        title="Let customers reply URGENT"
        hint="The text reply invites them to answer URGENT. If they do, you get a high-priority alert and the conversation is flagged, at most once in 12 hours for each person."
      />
    </EditorScreen>
  );
}
