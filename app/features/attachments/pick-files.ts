import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import type { PickedFile } from '../../data';
import { requestCamera } from './request-camera';

export interface SelectedFile extends PickedFile {
  /** In bytes. Some Android document providers report none. */
  size: number | undefined;
}

function toSelectedFile({ uri, fileName, mimeType, fileSize }: ImagePickerAsset): SelectedFile {
  return { uri, name: fileName ?? 'photo.jpg', contentType: mimeType ?? 'image/*', size: fileSize };
}

export async function takePhoto(): Promise<SelectedFile[]> {
  if (!(await requestCamera())) return [];
  const { assets } = await launchCameraAsync({ mediaTypes: 'images' });
  return (assets ?? []).map(toSelectedFile);
}

/** The system photo picker runs outside the app, so it needs no access to the library. */
export async function pickPhotos(): Promise<SelectedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
  });
  return (assets ?? []).map(toSelectedFile);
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
