import { LIMITS } from '@inbox/core/limits';
import type { Attachment } from '@inbox/core/models/item';
import {
  getMinimumTextSize,
  sumSizes,
  TEXT_TOO_LARGE_MESSAGE,
} from '@inbox/core/rules/attachment-limits';
import type { Database } from '../../platform/db/database';
import { readFile } from '../../platform/files/file-store';
import { resizeToJpeg } from '../../platform/files/prepare-file';
import { ApiError } from '../../platform/http/api-error';
import type { OutboundSms } from '../../providers/telephony';

type Media = OutboundSms['media'][number];

const SCALED_SIZES_PX = [2048, 1280, 800, 400];

export function assertMediaSize(sizes: number[]): void {
  if (sumSizes(sizes) > LIMITS.textAttachmentBytes) {
    throw new ApiError(413, {
      code: 'too_large',
      field: 'attachmentIds',
      message: TEXT_TOO_LARGE_MESSAGE,
    });
  }
}

/** Throws a 413 ApiError if the files exceed the limit even with every photo scaled down. */
export function assertMediaCanFit(attachments: Attachment[]): void {
  assertMediaSize(attachments.map(getMinimumTextSize));
}

async function scalePhoto(photo: Media, maxBytes: number): Promise<Media> {
  let { content } = photo;
  for (const sizePx of SCALED_SIZES_PX) {
    content = await resizeToJpeg(photo.content, sizePx);
    if (content.length <= maxBytes) break;
  }
  return { name: photo.name.replace(/(\.\w+)?$/, '.jpg'), contentType: 'image/jpeg', content };
}

/** Reads a text's files, and scales photos down if their total exceeds the limit. */
export async function loadMedia(db: Database, attachments: Attachment[]): Promise<Media[]> {
  const needsScaling = sumSizes(attachments.map(({ size }) => size)) > LIMITS.textAttachmentBytes;
  const spareBytes = LIMITS.textAttachmentBytes - sumSizes(attachments.map(getMinimumTextSize));
  const photoCount = attachments.filter(({ image }) => image).length;

  const mediaList: Media[] = [];
  for (const attachment of attachments) {
    const { id, name, contentType, size, image } = attachment;
    const media = { name, contentType, content: await readFile(db, id) };
    const maxBytes =
      needsScaling && image ? getMinimumTextSize(attachment) + spareBytes / photoCount : size;
    mediaList.push(size > maxBytes ? await scalePhoto(media, maxBytes) : media);
  }
  return mediaList;
}
