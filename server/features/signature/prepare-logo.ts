import { LOGO_SIZE_PX } from '@inbox/core/contract/signature';
import { LIMITS, MEGABYTE } from '@inbox/core/limits';
import type { Database } from '../../platform/db/database';
import { findFiles, readFile } from '../../platform/files/file-store';
import { openImage, type PreparedFile } from '../../platform/files/prepare-file';
import { createFieldError } from '../../platform/http/api-error';

const LOGO_CONTENT_TYPES = ['image/png', 'image/jpeg'];

/** Validates an upload and returns it as a square PNG. Call it before opening a transaction. */
export async function prepareLogo(
  db: Database,
  workspaceId: string,
  uploadId: string,
): Promise<PreparedFile> {
  const [upload] = await findFiles(db, workspaceId, [uploadId]);
  if (!upload) throw createFieldError('logoUploadId', 'The logo is missing. Choose it again.');
  if (!LOGO_CONTENT_TYPES.includes(upload.contentType) || !upload.image) {
    throw createFieldError('logoUploadId', 'The logo must be a PNG or JPEG picture.');
  }
  if (upload.size > LIMITS.logoBytes) {
    throw createFieldError(
      'logoUploadId',
      `The logo can be up to ${LIMITS.logoBytes / MEGABYTE} MB.`,
    );
  }
  // The app crops to a square. Any other shape is padded, so that no part of the logo is lost.
  const image = await openImage(await readFile(db, upload.id));
  const content = await image
    .resize(LOGO_SIZE_PX, LOGO_SIZE_PX, { fit: 'contain', background: 'transparent' })
    .png()
    .toBuffer();
  return { name: 'logo.png', contentType: 'image/png', content, image: null };
}
