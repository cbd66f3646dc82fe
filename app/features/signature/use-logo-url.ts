import { skipToken } from '@reduxjs/toolkit/query';
import { api, useApiUrl } from '../../data';
import type { Logo } from './signature-form';

// Half the lifetime of a signed link.
const LINK_REFRESH_INTERVAL_MS = 5 * 60_000;

/** Returns a URL that a web view can load, which rules out local files and Bearer headers. */
export function useLogoUrl(logo: Logo): string | undefined {
  const apiUrl = useApiUrl();
  const { currentData: link } = api.useGetFileLinkQuery(
    logo.source === 'server' ? { id: logo.fileId } : skipToken,
    { pollingInterval: LINK_REFRESH_INTERVAL_MS },
  );
  return logo.source === 'device' ? logo.dataUrl : link && apiUrl + link.url;
}
