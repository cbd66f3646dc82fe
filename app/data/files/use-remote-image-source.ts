import { useMemo } from 'react';
import { useAppSelector, useRuntime } from '../data-provider';
import type { ImageSource } from './image-source';

/** The URL is stable, so the image cache serves it offline. */
export function useRemoteImageSource(fileUrl: string | null): ImageSource | undefined {
  const { apiUrl } = useRuntime();
  const token = useAppSelector((state) => state.session.token);
  return useMemo(() => {
    if (!fileUrl || !token) return undefined;
    return { uri: apiUrl + fileUrl, headers: { authorization: `Bearer ${token}` } };
  }, [apiUrl, fileUrl, token]);
}
