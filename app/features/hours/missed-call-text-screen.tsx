import { hoursSettingsSchema } from '@inbox/core/contract/hours';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useBusiness } from '../../data';
import type { RootScreenProps } from '../../navigation/routes';
import { EditorScreen } from '../editing/editor-screen';
import { EditorTextField } from '../editing/editor-text-field';
import { SwitchSection } from './switch-section';
import { useHoursEditor } from './use-hours-editor';

const formSchema = v.pick(hoursSettingsSchema, ['missedCallTextEnabled', 'missedCallText']);

export function MissedCallTextScreen({ route }: RootScreenProps<'MissedCallText'>): ReactNode {
  const { hours } = useBusiness();
  const missedCallTextEnabled = route.params?.isInitiallyEnabled ?? hours.missedCallTextEnabled;
  const editor = useHoursEditor(formSchema, { ...hours, missedCallTextEnabled });
  return (
    <EditorScreen editor={editor}>
      <SwitchSection
        editor={editor}
        name="missedCallTextEnabled"
        title="Text callers I miss"
        hint="They hear from you right away, before they try someone else."
      />
      <EditorTextField
        editor={editor}
        name="missedCallText"
        label="Message"
        hint="Each person gets at most one automatic text in 12 hours, and none after they reply STOP."
        multiline
      />
    </EditorScreen>
  );
}
