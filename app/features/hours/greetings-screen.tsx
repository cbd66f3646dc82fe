import { hoursSettingsSchema } from '@inbox/core/contract/hours';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useBusiness } from '../../data';
import { EditorScreen } from '../editing/editor-screen';
import { EditorTextField } from '../editing/editor-text-field';
import { SwitchSection } from './switch-section';
import { useHoursEditor } from './use-hours-editor';

const formSchema = v.pick(hoursSettingsSchema, ['greeting', 'closedGreeting', 'ringOutsideHours']);

export function GreetingsScreen(): ReactNode {
  const editor = useHoursEditor(formSchema, useBusiness().hours);
  return (
    <EditorScreen editor={editor}>
      <EditorTextField
        editor={editor}
        name="greeting"
        label="Voicemail greeting"
        hint="Read aloud to callers before they leave a message."
        multiline
      />
      <EditorTextField
        editor={editor}
        name="closedGreeting"
        label="Greeting while closed"
        hint="Leave it empty to use the same greeting at all times."
        multiline
      />
      <SwitchSection
        editor={editor}
        name="ringOutsideHours"
        title="Ring me outside hours too"
        hint="When this is off, calls go straight to voicemail while you’re closed."
      />
    </EditorScreen>
  );
}
