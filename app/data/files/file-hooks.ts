import { getFileId } from '@inbox/core/models/file-urls';
import type { Attachment } from '@inbox/core/models/item';
import { useCallback, useEffect, useState } from 'react';
import { api } from '../api/api';
import { useAppSelector, useRuntime } from '../data-provider';
import type { ImageSource } from './image-source';
import {
  importAttachment,
  selectLocalFileIds,
  uploadAttachment,
  type PickedFile,
} from './local-files';
import { useRemoteImageSource } from './use-remote-image-source';

function useLocalImageSource(fileId: string | null): ImageSource | undefined {
  const { fileStore } = useRuntime().platform;
  const [result, setResult] = useState<{ fileId: string; source?: ImageSource }>();
  useEffect(() => {
    if (fileId === null) return;
    fileStore.getFileUri(fileId).then(
      (uri) => setResult({ fileId, source: { uri } }),
      () => setResult({ fileId }),
    );
  }, [fileStore, fileId]);
  return result?.fileId === fileId ? result.source : undefined;
}

/** Returns the source of a server file or a local attachment, or undefined while it loads. */
export function useImageSource(fileUrl: string | null | undefined): ImageSource | undefined {
  const fileId = fileUrl ? getFileId(fileUrl) : null;
  const isLocal = useAppSelector(
    (state) => fileId !== null && selectLocalFileIds(state).has(fileId),
  );
  const localSource = useLocalImageSource(isLocal ? fileId : null);
  const remoteSource = useRemoteImageSource(fileUrl && !isLocal ? fileUrl : null);
  return localSource ?? remoteSource;
}

/** The function resolves to an absolute signed URL, or to the URI of a local attachment. */
export function useGetFileLink(): (fileUrl: string) => Promise<string> {
  const { apiUrl, store, platform } = useRuntime();
  return useCallback(
    async (fileUrl) => {
      const id = getFileId(fileUrl);
      if (selectLocalFileIds(store.getState()).has(id)) return platform.fileStore.getFileUri(id);
      const options = { subscribe: false, forceRefetch: true };
      const link = await store
        .dispatch(api.endpoints.getFileLink.initiate({ id }, options))
        .unwrap();
      return apiUrl + link.url;
    },
    [apiUrl, store, platform],
  );
}

/** The function uploads a file at once, outside the outbox, and rejects while offline. */
export function useUploadFile(): (file: PickedFile) => Promise<Attachment> {
  const runtime = useRuntime();
  return useCallback(
    async (file) => {
      const attachment = await importAttachment(runtime.platform, file);
      try {
        return await uploadAttachment(runtime, attachment);
      } finally {
        await runtime.platform.fileStore.deleteFile(attachment.id);
      }
    },
    [runtime],
  );
}
