import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { DOWNLOAD_DIRECTORY_NAME } from '../../data';
import { toLocalFileName } from './local-file-name';

/** Downloads `url` and opens the share sheet, which previews the file, saves it or passes it on. */
export async function saveFile(url: string, name: string): Promise<void> {
  // Only the latest download is kept, so that customers' files do not pile up on the phone.
  const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
  directory.create();
  const file = await File.downloadFileAsync(url, new File(directory, toLocalFileName(name)));
  await shareAsync(file.uri, { dialogTitle: name });
}
