import { LIMITS, MEGABYTE } from '../limits';
import type { Attachment } from '../models/item';

// An upper bound for a JPEG of the smallest size that the server scales a photo to.
const SMALLEST_PHOTO_BYTES = 150_000;

export const TEXT_TOO_LARGE_MESSAGE = `A text can hold up to ${LIMITS.textAttachmentBytes / MEGABYTE} MB of files. Send them by email instead.`;
const EMAIL_TOO_LARGE_MESSAGE = `An email can hold up to ${LIMITS.emailAttachmentBytes / MEGABYTE} MB of files.`;

type SizedFile = Pick<Attachment, 'size' | 'image'>;

/** Returns the fewest bytes that a file can take in a text, where photos are scaled down to fit. */
export function getMinimumTextSize({ image, size }: SizedFile): number {
  return image ? Math.min(size, SMALLEST_PHOTO_BYTES) : size;
}

export function sumSizes(sizes: number[]): number {
  return sizes.reduce((total, size) => total + size, 0);
}

/** Returns the user-facing reason why `files` are too large for one message, or null. */
export function findAttachmentSizeError(
  channel: 'sms' | 'email',
  files: SizedFile[],
): string | null {
  if (channel === 'sms') {
    const minimumSize = sumSizes(files.map(getMinimumTextSize));
    return minimumSize > LIMITS.textAttachmentBytes ? TEXT_TOO_LARGE_MESSAGE : null;
  }
  const totalSize = sumSizes(files.map(({ size }) => size));
  return totalSize > LIMITS.emailAttachmentBytes ? EMAIL_TOO_LARGE_MESSAGE : null;
}
