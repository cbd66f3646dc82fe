import type { HttpClient } from './api/create-http-client';
import type { AppStore } from './create-store';
import type { DataPlatform } from './platform/platform';

/** What the parts of the data runtime share. */
export interface RuntimeContext {
  apiUrl: string;
  store: AppStore;
  platform: DataPlatform;
  httpClient: HttpClient;
}
