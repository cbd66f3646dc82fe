import type { Item } from '@inbox/core/models/item';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type TextInput } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { hasDraftContent, useAccount } from '../../../data';
import { createThemedStyles, FieldMessage, MIN_TOUCH_SIZE, spacing } from '../../../ui';
import { AttachButton } from '../../attachments/attach-button';
import { AttachmentTray } from '../../attachments/attachment-tray';
import type { ImportResult } from '../../attachments/import-result';
import { BodyInput } from './body-input';
import { ComposerFrame } from './composer-frame';
import { ComposerToolbar } from './composer-toolbar';
import { EmailFields } from './email-fields';
import { RestrictionNotice } from './restriction-notice';
import { SendButton } from './send-button';
import { SendLaterButton } from './send-later-button';
import { findSendRestriction } from './send-restriction';
import { SubjectInput } from './subject-input';
import { useComposer, type ComposerOptions, type ComposerState } from './use-composer';
import { useDraftAttachments } from './use-draft-attachments';

export interface ComposerHandle extends Pick<ComposerState, 'startReply'> {
  /** Appends a cancelled item to its channel's draft. Without `localCopies`, downloads its files. */
  restoreDraft: (item: Item, localCopies?: ImportResult) => void;
}

interface ComposerProps extends ComposerOptions {
  ref: Ref<ComposerHandle>;
  onSend: () => void;
  onEditContact: () => void;
}

/**
 * Only this subtree subscribes to the draft, and its buttons are memoized, so a keystroke
 * re-renders little more than the field.
 */
export function Composer({ ref, onSend, onEditContact, ...options }: ComposerProps): ReactNode {
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [shouldFocusInput, setShouldFocusInput] = useState(options.preferredAddress !== undefined);
  const { allowedCountries } = useAccount();
  const composer = useComposer(options);
  const { isImporting, attachFiles, restoreFiles } = useDraftAttachments(composer);

  const { customer, conversationId } = options;
  const { channel, draft, error, updateDraft } = composer;
  const isNote = channel === 'note';
  const restriction = findSendRestriction(
    { customer, channel, recipient: draft.to },
    allowedCountries,
  );
  const canSend = hasDraftContent(draft) && !restriction && !isImporting;
  const focusInput = (): void => inputRef.current?.focus();

  useImperativeHandle(ref, () => ({
    restoreDraft(item, localCopies) {
      composer.restoreDraft(item);
      void restoreFiles(item, localCopies);
    },
    startReply(replyChannel, addressing) {
      composer.startReply(replyChannel, addressing);
      setShouldFocusInput(true);
      focusInput();
    },
  }));

  function handleFocus(): void {
    setShouldFocusInput(true);
    composer.keepChannel();
  }

  const sendDraft = useLatestCallback((sendAt?: string) => {
    if (canSend && composer.sendDraft(sendAt)) onSend();
  });

  return (
    <ComposerFrame>
      <ComposerToolbar
        composer={composer}
        customer={customer}
        canAddNote={conversationId !== undefined}
      >
        {!isNote && <SendLaterButton isDisabled={!canSend} onSchedule={sendDraft} />}
      </ComposerToolbar>
      {restriction ? (
        <RestrictionNotice {...restriction} recipient={draft.to} onEditContact={onEditContact} />
      ) : (
        <>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="always"
            style={styles.details}
          >
            {channel === 'email' && <EmailFields draft={draft} updateDraft={updateDraft} />}
            <AttachmentTray
              attachments={draft.attachments}
              isImporting={isImporting}
              onChange={(attachments) => updateDraft({ attachments })}
            />
          </ScrollView>
          {error !== undefined && (
            <View style={styles.error}>
              <FieldMessage error={error} />
            </View>
          )}
          <View style={styles.inputRow}>
            {!isNote && <AttachButton isDisabled={isImporting} onSelectSource={attachFiles} />}
            <View style={[styles.pill, isNote && styles.notePill]}>
              {channel === 'email' && <SubjectInput composer={composer} onSubmit={focusInput} />}
              <BodyInput
                // A shared input would let the keyboard commit a note's last word to a text.
                key={channel}
                inputRef={inputRef}
                channel={channel}
                value={draft.body}
                autoFocus={shouldFocusInput}
                onChange={(body) => updateDraft({ body })}
                onFocus={handleFocus}
              />
            </View>
            <SendButton isNote={isNote} isDisabled={!canSend} onPress={sendDraft} />
          </View>
        </>
      )}
    </ComposerFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The only part that shrinks, so that the field and Send stay above the keyboard.
  details: { flexGrow: 0 },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  inputRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingStart: spacing.xs,
    paddingEnd: spacing.sm,
  },
  pill: {
    flex: 1,
    marginEnd: spacing.sm,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.fill,
  },
  notePill: { marginStart: spacing.sm, backgroundColor: colors.warningSoft },
}));
