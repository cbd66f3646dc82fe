import { getFileUrl } from '@inbox/core/models/file-urls';
import type { Attachment } from '@inbox/core/models/item';

export interface Picture extends Attachment {
  image: NonNullable<Attachment['image']>;
}

export function isPicture(attachment: Attachment): attachment is Picture {
  return attachment.image !== null;
}

export function getThumbnailUrl(picture: Picture): string {
  return getFileUrl(picture.image.thumbnailId);
}
