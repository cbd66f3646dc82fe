import { toReplySubject } from '@inbox/core/rules/email-subjects';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useItem, type DraftEditor } from '../../../data';
import { Separator, spacing } from '../../../ui';
import { ComposerInput } from './composer-input';

interface SubjectInputProps extends Omit<DraftEditor, 'clearDraft'> {
  onSubmit: () => void;
}

/** A reply left without a subject gets the placeholder's from the server. */
export function SubjectInput({ draft, updateDraft, onSubmit }: SubjectInputProps): ReactNode {
  const repliedEmail = useItem(draft.replyToItemId);
  return (
    <>
      <ComposerInput
        aria-label="Subject"
        placeholder={repliedEmail ? toReplySubject(repliedEmail.subject) : 'Subject'}
        value={draft.subject}
        enterKeyHint="next"
        submitBehavior="submit"
        style={styles.input}
        onChangeText={(subject) => updateDraft({ subject })}
        onSubmitEditing={onSubmit}
      />
      <Separator inset={spacing.lg} />
    </>
  );
}

const styles = StyleSheet.create({ input: { paddingEnd: spacing.lg, fontWeight: '600' } });
