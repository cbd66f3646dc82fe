import type { Attachment } from '@inbox/core/models/item';
import { useState } from 'react';
import { useGetFileLink } from '../../data';
import { showErrorToast } from '../../ui';
import { saveFile } from './save-file';

type DownloadableFile = Pick<Attachment, 'url' | 'name'>;

interface Download {
  isDownloading: boolean;
  /** Shows a toast if the download fails; never rejects. */
  downloadFile: (file: DownloadableFile) => Promise<void>;
}

export function useDownload(): Download {
  const getFileLink = useGetFileLink();
  const [isDownloading, setIsDownloading] = useState(false);

  async function downloadFile({ url, name }: DownloadableFile): Promise<void> {
    setIsDownloading(true);
    try {
      await saveFile(await getFileLink(url), name);
    } catch {
      showErrorToast('Couldn’t download. Try again.');
    }
    setIsDownloading(false);
  }

  return { isDownloading, downloadFile };
}
