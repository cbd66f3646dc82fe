import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Separator, spacing } from '../../../ui';
import { ComposerInput } from './composer-input';
import type { ComposerState } from './use-composer';

interface SubjectInputProps {
  composer: ComposerState;
  onSubmit: () => void;
}

export function SubjectInput({ composer, onSubmit }: SubjectInputProps): ReactNode {
  const { draft, replySubject, updateDraft } = composer;
  return (
    <>
      <ComposerInput
        aria-label="Subject"
        placeholder={replySubject || 'Subject'}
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
