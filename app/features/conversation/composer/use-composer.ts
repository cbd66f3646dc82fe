import type { Attachment, Item } from '@inbox/core/models/item';
import { useCallback, useMemo, useState } from 'react';
import {
  useBusiness,
  useDraftChannel,
  useOutbox,
  type Draft,
  type DraftChannel,
  type DraftEditor,
} from '../../../data';
import {
  getDefaultChannel,
  getDefaultEmailAddressing,
  getDefaultPhone,
  type Addressing,
  type AddressingContext,
} from '../addressing';
import { useReportTyping } from '../typing-hooks';
import { buildMessage } from './build-message';
import { resolveSubject, useReplySubject } from './reply-subject';
import { useAddressedDraft } from './use-addressed-draft';

export interface ComposerOptions extends AddressingContext {
  /** Undefined until the first message to a new address has been accepted. */
  conversationId: string | undefined;
}

export interface ComposerState {
  channel: DraftChannel;
  /** The draft of `channel`. Each channel has its own, so a note never turns into a message. */
  draft: Draft;
  /** The subject that an email gets if none is typed; empty unless it is a reply. */
  replySubject: string;
  error: string | undefined;
  setError: (error: string | undefined) => void;
  selectChannel: (channel: DraftChannel) => void;
  /** Stops items that arrive from changing the channel. */
  keepChannel: () => void;
  updateDraft: DraftEditor['updateDraft'];
  startReply: (channel: 'sms' | 'email', addressing: Addressing) => void;
  addAttachments: (channel: 'sms' | 'email', attachments: Attachment[]) => void;
  /** Appends the words of a cancelled item to the draft of its channel. */
  restoreDraft: (item: Item) => void;
  /** Returns false, and sets `error`, if the draft is invalid. */
  sendDraft: (sendAt?: string) => boolean;
}

function useDraftEditors(
  draftKey: string,
  context: AddressingContext,
): Record<DraftChannel, DraftEditor> {
  const textAddressing = useMemo(() => ({ to: getDefaultPhone(context), cc: [] }), [context]);
  const emailAddressing = useMemo(() => getDefaultEmailAddressing(context), [context]);
  return {
    sms: useAddressedDraft(draftKey, 'sms', textAddressing),
    email: useAddressedDraft(draftKey, 'email', emailAddressing),
    note: useAddressedDraft(draftKey, 'note', { cc: [] }),
  };
}

export function useComposer(options: ComposerOptions): ComposerState {
  const { conversationId, customer, items } = options;
  const { sendMessage } = useOutbox();
  const { senderAddresses } = useBusiness();
  const reportTyping = useReportTyping(conversationId);
  const [error, setError] = useState<string>();
  const [chosenChannel, setChosenChannel] = useState<DraftChannel>();
  const [preferredAddress, setPreferredAddress] = useState(options.preferredAddress);

  const context = useMemo(
    () => ({ customer, items, preferredAddress }),
    [customer, items, preferredAddress],
  );
  const draftKey = conversationId ?? options.preferredAddress ?? '';
  const editors = useDraftEditors(draftKey, context);
  const draftChannel = useDraftChannel(draftKey);
  const channel = chosenChannel ?? draftChannel ?? getDefaultChannel(context);
  const editor = editors[channel];
  // The address that was written to may have been removed since.
  const from = senderAddresses.find((address) => address === editor.draft.from);
  const draft = { ...editor.draft, from: from ?? senderAddresses[0] };
  const replySubject = useReplySubject(draft);

  const selectChannel = useCallback((newChannel: DraftChannel) => {
    setChosenChannel(newChannel);
    setError(undefined);
  }, []);

  function editDraft(editedChannel: DraftChannel, changes: Partial<Draft>): void {
    selectChannel(editedChannel);
    editors[editedChannel].updateDraft(changes);
  }

  return {
    channel,
    draft,
    replySubject,
    error,
    setError,
    selectChannel,
    keepChannel: () => setChosenChannel((current) => current ?? channel),
    startReply: editDraft,
    updateDraft(changes) {
      editDraft(channel, changes);
      if (changes.to) setPreferredAddress(changes.to);
      if (changes.body && channel !== 'note') reportTyping();
    },
    addAttachments(editedChannel, attachments) {
      const { draft: currentDraft, updateDraft } = editors[editedChannel];
      updateDraft({ attachments: [...currentDraft.attachments, ...attachments] });
    },
    restoreDraft({ kind, body, subject, toAddr, fromAddr, email }) {
      if (kind === 'call' || kind === 'voicemail') return;
      const currentDraft = editors[kind].draft;
      editDraft(kind, {
        to: toAddr,
        from: fromAddr,
        cc: email?.cc ?? [],
        subject: currentDraft.subject || (subject ?? ''),
        body: [currentDraft.body, body].filter(Boolean).join('\n'),
      });
    },
    sendDraft(sendAt) {
      const result = buildMessage(channel, resolveSubject(draft, replySubject, customer), {
        conversationId,
        sendAt,
      });
      if ('error' in result) {
        setError(result.error);
        return false;
      }
      sendMessage(result.message);
      // Without its draft, the composer would otherwise fall back from Note to Text or Email.
      selectChannel(channel);
      editor.clearDraft();
      return true;
    },
  };
}
