import { getFileId } from '@inbox/core/models/file-urls';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { api } from '../api/api';
import { useRuntime } from '../data-provider';
import type { ImageSource } from './image-source';

// Half the lifetime of a signed link.
const MAX_LINK_AGE_SECONDS = 300;

/** An <img> cannot send the Bearer header, so it gets a signed link. */
export function useRemoteImageSource(fileUrl: string | null): ImageSource | undefined {
  const { apiUrl } = useRuntime();
  const { currentData: link } = api.useGetFileLinkQuery(
    fileUrl ? { id: getFileId(fileUrl) } : skipToken,
    { refetchOnMountOrArgChange: MAX_LINK_AGE_SECONDS },
  );
  return useMemo(() => link && { uri: apiUrl + link.url }, [apiUrl, link]);
}
