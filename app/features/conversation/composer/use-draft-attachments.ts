import useLatestCallback from 'use-latest-callback';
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
  const addAttachments = useLatestCallback(composer.addAttachments);

  const attachFiles = useLatestCallback(async (source: AttachmentSource) => {
    const { channel, setError } = composer;
    if (channel === 'note') return;
    const { attachments, errors } = await pickAttachments(source, channel);
    if (attachments.length > 0) addAttachments(channel, attachments);
    setError(errors.join(' ') || undefined);
  });

  return { isImporting, attachFiles };
}
