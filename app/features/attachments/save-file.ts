import { shareAsync } from 'expo-sharing';
import { downloadToCache } from './download-to-cache';

/** Downloads `url` and opens the share sheet, which previews the file, saves it or passes it on. */
export async function saveFile(url: string, name: string): Promise<void> {
  await shareAsync(await downloadToCache(url, name), { dialogTitle: name });
}
