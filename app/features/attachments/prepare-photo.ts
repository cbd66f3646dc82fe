import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PickedFile } from '../../data';

const MAX_SIDE_PX = 2048;
const JPEG_QUALITY = 0.8;

function needsConversion(contentType: string, longerSidePx: number): boolean {
  // Encoding a GIF again would drop its animation.
  if (contentType === 'image/gif') return false;
  return longerSidePx > MAX_SIDE_PX || !['image/jpeg', 'image/png'].includes(contentType);
}

/** Returns the photo with its dimensions, in a format and size that every recipient can open. */
export async function preparePhoto(photo: PickedFile): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(photo.uri);
  const original = await context.renderAsync();
  try {
    const { width, height } = original;
    const longerSidePx = Math.max(width, height);
    if (!needsConversion(photo.contentType, longerSidePx)) return { ...photo, width, height };

    const scale = Math.min(1, MAX_SIDE_PX / longerSidePx);
    const scaled = await context.resize({ width: Math.ceil(width * scale) }).renderAsync();
    const format = photo.contentType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
    const result = await scaled.saveAsync({ format, compress: JPEG_QUALITY });
    scaled.release();
    return {
      ...result,
      name: photo.name.replace(/(\.\w+)?$/, format === SaveFormat.PNG ? '.png' : '.jpg'),
      contentType: `image/${format}`,
    };
  } finally {
    // A decoded photo holds up to 200 MB of native memory until it is released.
    original.release();
    context.release();
  }
}
