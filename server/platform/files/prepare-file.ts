import { LIMITS } from '@inbox/core/limits';
import { removeInvisibleCharacters } from '@inbox/core/rules/typed-text';
import { toSingleLine, toStorableText } from '@inbox/core/rules/storable-text';
import { fileTypeFromBuffer } from 'file-type';
import type { Sharp } from 'sharp';

const THUMBNAIL_SIZE_PX = 640;
const MAX_NAME_LENGTH = 255;

/** Only these reach sharp, which would otherwise also render SVG. */
const DECODABLE_IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/gif', 'image/webp'];

export interface PreparedFile {
  name: string;
  contentType: string;
  content: Buffer;
  /** Null for other files, and for images that are corrupt or exceed LIMITS.imagePixels. */
  image: { width: number; height: number; thumbnail: Buffer } | null;
}

export function isDecodableImageType(contentType: string): boolean {
  return DECODABLE_IMAGE_TYPES.includes(contentType);
}

/** Opens an image with the pixel limit and its EXIF orientation applied. */
export async function openImage(content: Buffer): Promise<Sharp> {
  // Imported on first use, because libvips adds about 20 MB to the process.
  const { default: sharp } = await import('sharp');
  return sharp(content, {
    limitInputPixels: LIMITS.imagePixels,
    autoOrient: true,
    failOn: 'error',
  });
}

/** Returns a JPEG whose longer side is at most `sizePx`. */
export async function resizeToJpeg(content: Buffer, sizePx: number): Promise<Buffer> {
  const image = await openImage(content);
  return image
    .resize(sizePx, sizePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

async function decodeImage(content: Buffer): Promise<PreparedFile['image']> {
  const image = await openImage(content);
  try {
    const { autoOrient } = await image.metadata();
    return { ...autoOrient, thumbnail: await resizeToJpeg(content, THUMBNAIL_SIZE_PX) };
  } catch {
    // The file is still stored, and can be downloaded by name.
    return null;
  }
}

function sanitizeFileName(name: string): string {
  const visibleName = removeInvisibleCharacters(toStorableText(name));
  return toSingleLine(visibleName.replace(/[/\\]/g, '_').replace(/\p{Cc}/gu, ' '), MAX_NAME_LENGTH);
}

/** Detects the type by content and renders a thumbnail. Call it before opening a transaction. */
export async function prepareFile({
  name = '',
  content,
}: {
  name?: string;
  content: Buffer;
}): Promise<PreparedFile> {
  const fileType = await fileTypeFromBuffer(content);
  const contentType = fileType?.mime ?? 'application/octet-stream';
  return {
    name: sanitizeFileName(name) || `attachment.${fileType?.ext ?? 'bin'}`,
    contentType,
    content,
    image: isDecodableImageType(contentType) ? await decodeImage(content) : null,
  };
}
