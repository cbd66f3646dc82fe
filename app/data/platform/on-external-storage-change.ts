import type { DataPlatform } from './platform';

/** On a phone, one process owns the storage. */
export const onExternalStorageChange: DataPlatform['onExternalStorageChange'] = () => () =>
  undefined;
