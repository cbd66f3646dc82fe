import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { DOWNLOAD_DIRECTORY_NAME } from './platform';

export async function clearFileCaches(): Promise<void> {
  const downloadDirectory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
  if (downloadDirectory.exists) downloadDirectory.delete();
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
