import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { View, type TextInput } from 'react-native';
import { hasDraftContent, type DraftChannel } from '../../../data';
import {
  createThemedStyles,
  FieldMessage,
  IconButton,
  MIN_TOUCH_SIZE,
  Separator,
  spacing,
} from '../../../ui';
import { AttachButton } from '../../attachments/attach-button';
import { AttachmentTray } from '../../attachments/attachment-tray';
import { BodyInput } from './body-input';
import { ComposerToolbar } from './composer-toolbar';
import { EmailFields } from './email-fields';
import { RestrictionNotice } from './restriction-notice';
import { SendLaterButton } from './send-later-button';
import { findSendRestriction } from './send-restriction';
import { SubjectInput } from './subject-input';
import { useComposer, type ComposerOptions, type ComposerState } from './use-composer';
import { useDraftAttachments } from './use-draft-attachments';

export type ComposerHandle = Pick<ComposerState, 'startReply' | 'restoreDraft'>;

interface ComposerProps extends ComposerOptions {
  ref: Ref<ComposerHandle>;
  onSend: () => void;
  onEditContact: () => void;
}

/** Only this subtree subscribes to the draft, so a keystroke does not re-render the timeline. */
export function Composer({ ref, onSend, onEditContact, ...options }: ComposerProps): ReactNode {
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [shouldFocusInput, setShouldFocusInput] = useState(options.preferredAddress !== undefined);
  const composer = useComposer(options);
  const { isImporting, attachFiles } = useDraftAttachments(composer);

  const { customer, conversationId } = options;
  const { channel, draft, error, updateDraft } = composer;
  const channels: DraftChannel[] = conversationId ? ['sms', 'email', 'note'] : ['sms', 'email'];
  const isNote = channel === 'note';
  const restriction = findSendRestriction(customer, channel, draft.to);
  const canSend = hasDraftContent(draft) && !restriction && !isImporting;
  const focusInput = (): void => inputRef.current?.focus();

  useImperativeHandle(ref, () => ({
    restoreDraft: composer.restoreDraft,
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

  function sendDraft(sendAt?: string): void {
    if (canSend && composer.sendDraft(sendAt)) onSend();
  }

  return (
    <View testID="composer" style={styles.composer}>
      <Separator />
      <ComposerToolbar composer={composer} customer={customer} channels={channels}>
        {!isNote && <SendLaterButton isDisabled={!canSend} onSchedule={sendDraft} />}
      </ComposerToolbar>
      {restriction ? (
        <RestrictionNotice
          restriction={restriction}
          recipient={draft.to}
          onEditContact={onEditContact}
        />
      ) : (
        <>
          {channel === 'email' && (
            <EmailFields
              draft={draft}
              updateDraft={updateDraft}
              recipientOptions={customer.emails}
            />
          )}
          <AttachmentTray
            attachments={draft.attachments}
            isImporting={isImporting}
            onChange={(attachments) => updateDraft({ attachments })}
          />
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
            <IconButton
              icon={isNote ? 'lock-closed' : 'arrow-up'}
              label={isNote ? 'Add note' : 'Send'}
              iconSize={22}
              color="onAccent"
              background={isNote ? 'warning' : 'accent'}
              isDisabled={!canSend}
              onPress={() => sendDraft()}
            />
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: { paddingBottom: spacing.sm },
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
