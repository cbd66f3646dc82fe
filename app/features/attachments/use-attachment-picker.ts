import { LIMITS } from '@inbox/core/limits';
import { useState } from 'react';
import { useOutbox } from '../../data';
import { formatFileSize } from './format-file-size';
import type { ImportResult } from './import-result';
import { pickDocuments, pickPhotos, takePhoto, type SelectedFile } from './pick-files';
import { preparePhoto } from './prepare-photo';

const PHOTO_CONTENT_TYPE = /^image\/(jpeg|png|gif|webp|hei[cf])$/;
const PICKERS = { camera: takePhoto, photos: pickPhotos, files: pickDocuments };

export type AttachmentSource = keyof typeof PICKERS;

interface AttachmentPicker {
  isImporting: boolean;
  /** Never rejects. */
  pickAttachments: (source: AttachmentSource, channel: 'sms' | 'email') => Promise<ImportResult>;
}

export function useAttachmentPicker(): AttachmentPicker {
  const { importAttachment } = useOutbox();
  const [isImporting, setIsImporting] = useState(false);

  async function importFiles(
    files: SelectedFile[],
    isPhoto: (file: SelectedFile) => boolean,
  ): Promise<ImportResult> {
    const result: ImportResult = { attachments: [], errors: [] };
    // One at a time, so that only one decoded photo is in memory.
    for (const file of files) {
      if (!isPhoto(file) && (file.size ?? 0) > LIMITS.emailAttachmentBytes) {
        const limit = formatFileSize(LIMITS.emailAttachmentBytes);
        result.errors.push(`“${file.name}” is over ${limit}, which is too large to send.`);
        continue;
      }
      try {
        const preparedFile = isPhoto(file) ? await preparePhoto(file) : file;
        result.attachments.push(await importAttachment(preparedFile));
      } catch {
        result.errors.push(`“${file.name}” couldn’t be read, so it wasn’t attached.`);
      }
    }
    return result;
  }

  return {
    isImporting,
    async pickAttachments(source, channel) {
      // A picture chosen as a file goes out by email at its full quality.
      const isPhoto = ({ contentType }: SelectedFile): boolean =>
        source !== 'files' || (channel === 'sms' && PHOTO_CONTENT_TYPE.test(contentType));
      try {
        const files = await PICKERS[source]();
        setIsImporting(true);
        return await importFiles(files, isPhoto);
      } catch {
        return { attachments: [], errors: ['That couldn’t be opened. Try choosing it again.'] };
      } finally {
        setIsImporting(false);
      }
    },
  };
}
