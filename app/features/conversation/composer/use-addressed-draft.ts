import { useState } from 'react';
import { hasDraftContent, useDraft, type DraftChannel, type DraftEditor } from '../../../data';
import type { Addressing } from '../addressing';

/**
 * A draft that follows `defaultAddressing` until its first edit, which fixes the addressing.
 * An item that arrives while the user is writing therefore never changes the recipient.
 */
export function useAddressedDraft(
  key: string,
  channel: DraftChannel,
  defaultAddressing: Addressing,
): DraftEditor {
  const { draft: storedDraft, updateDraft, clearDraft } = useDraft(key, channel);
  const [isEdited, setIsEdited] = useState(false);
  const { to, from, cc, replyToItemId } =
    isEdited || hasDraftContent(storedDraft) ? storedDraft : defaultAddressing;
  const addressing = { to: to ?? defaultAddressing.to, from, cc, replyToItemId };
  return {
    draft: { ...storedDraft, ...addressing },
    updateDraft(changes) {
      setIsEdited(true);
      updateDraft({ ...addressing, ...changes });
    },
    clearDraft() {
      setIsEdited(false);
      clearDraft();
    },
  };
}
