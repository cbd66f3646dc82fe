import type { Item } from '@inbox/core/models/item';
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { ImportResult } from '../../attachments/import-result';
import {
  useAttachmentPicker,
  type AttachmentSource,
} from '../../attachments/use-attachment-picker';
import { useCopyAttachments } from '../../attachments/use-copy-attachments';
import type { ComposerState } from './use-composer';

export interface DraftAttachments {
  isImporting: boolean;
  attachFiles: (source: AttachmentSource) => Promise<void>;
  restoreFiles: (item: Item, localCopies?: ImportResult) => Promise<void>;
}

export function useDraftAttachments(composer: ComposerState): DraftAttachments {
  const { isImporting, pickAttachments } = useAttachmentPicker();
  const copyAttachments = useCopyAttachments();
  const [isRestoring, setIsRestoring] = useState(false);

  // An import takes seconds, during which the user may go on editing the draft.
  const applyResult = useLatestCallback(
    (channel: 'sms' | 'email', { attachments, errors }: ImportResult) => {
      if (attachments.length > 0) composer.addAttachments(channel, attachments);
      composer.setError(errors.join(' ') || undefined);
    },
  );

  const attachFiles = useLatestCallback(async (source: AttachmentSource) => {
    const { channel } = composer;
    if (channel === 'note') return;
    applyResult(channel, await pickAttachments(source, channel));
  });

  async function restoreFiles(
    { kind, attachments }: Item,
    localCopies?: ImportResult,
  ): Promise<void> {
    if (kind !== 'sms' && kind !== 'email') return;
    if (attachments.length === 0) return;
    setIsRestoring(true);
    applyResult(kind, localCopies ?? (await copyAttachments(attachments)));
    setIsRestoring(false);
  }

  return { isImporting: isImporting || isRestoring, attachFiles, restoreFiles };
}
