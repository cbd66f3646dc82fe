import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PickedFile } from '../../data';

export interface SelectedFile extends PickedFile {
  /** In bytes. Some Android document providers report none. */
  size: number | undefined;
}

/** The system photo picker runs outside the app, so it needs no access to the library. */
export async function pickPhotos(): Promise<SelectedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
  });
  return (assets ?? []).map(({ uri, fileName, mimeType, fileSize }) => ({
    uri,
    name: fileName ?? 'photo.jpg',
    contentType: mimeType ?? 'image/*',
    size: fileSize,
  }));
}

export async function pickDocuments(): Promise<SelectedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    name,
    contentType: mimeType ?? 'application/octet-stream',
    size,
  }));
}
