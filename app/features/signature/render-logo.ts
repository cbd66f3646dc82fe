import { LOGO_SIZE_PX } from '@inbox/core/contract/signature';
import { ImageManipulator, SaveFormat, type ActionCrop } from 'expo-image-manipulator';
import type { Logo } from './signature-form';

// Twice the final size, which leaves the last step to the server's sharper filter. Even
// uncompressed, an image of this size is well under the 2 MB limit.
const UPLOAD_SIZE_PX = 2 * LOGO_SIZE_PX;

export type CropArea = ActionCrop['crop'];

export interface Photo {
  uri: string;
  width: number;
  height: number;
}

/** Converts a photo of any size, orientation and format that the device decodes to a small PNG. */
export async function renderLogo(photo: Photo, cropArea?: CropArea): Promise<Logo> {
  const context = ImageManipulator.manipulate(photo.uri);
  if (cropArea) context.crop(cropArea);
  const { width, height } = cropArea ?? photo;
  context.resize(width >= height ? { width: UPLOAD_SIZE_PX } : { height: UPLOAD_SIZE_PX });
  const image = await context.renderAsync();
  const { uri, base64 = '' } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
  return { source: 'device', uri, dataUrl: `data:image/png;base64,${base64}` };
}
