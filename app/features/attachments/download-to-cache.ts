import { Directory, File, Paths } from 'expo-file-system';
import { DOWNLOAD_DIRECTORY_NAME } from '../../data';
import { toLocalFileName } from './local-file-name';

/** Resolves to a local URI, which is valid until the next download. */
export async function downloadToCache(url: string, name: string): Promise<string> {
  // Only the latest download is kept, so that customers' files do not pile up on the phone.
  const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
  directory.create();
  const file = await File.downloadFileAsync(url, new File(directory, toLocalFileName(name)));
  return file.uri;
}
