import { hoursSettingsSchema } from '@inbox/core/contract/hours';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useBusiness } from '../../data';
import { EditorScreen } from '../editing/editor-screen';
import { EditorTextField } from '../editing/editor-text-field';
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
      <EditorTextField
        editor={editor}
        name="afterHoursSms"
        label="Reply to texts"
        hint="Sent while you’re closed, at most once in 12 hours to each person. Leave it empty to send nothing."
        multiline
      />
      <EditorTextField
        editor={editor}
        name="afterHoursEmail"
        label="Reply to email"
        hint="Newsletters and other automatic mail get no reply."
        multiline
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
