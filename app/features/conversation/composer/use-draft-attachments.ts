import { useEffect, useRef } from 'react';
import {
  useAttachmentPicker,
  type AttachmentSource,
} from '../../attachments/use-attachment-picker';
import type { ComposerState } from './use-composer';

export interface DraftAttachments {
  isImporting: boolean;
  attachFiles: (source: AttachmentSource) => Promise<void>;
}

export function useDraftAttachments(composer: ComposerState): DraftAttachments {
  const { isImporting, pickAttachments } = useAttachmentPicker();
  // Converting photos takes seconds, during which the user may go on editing the draft.
  const latestComposerRef = useRef(composer);
  useEffect(() => {
    latestComposerRef.current = composer;
  });

  async function attachFiles(source: AttachmentSource): Promise<void> {
    const { channel } = composer;
    if (channel === 'note') return;
    const { attachments, errors } = await pickAttachments(source, channel);
    const { addAttachments, setError } = latestComposerRef.current;
    if (attachments.length > 0) addAttachments(channel, attachments);
    setError(errors.join(' ') || undefined);
  }

  return { isImporting, attachFiles };
}
