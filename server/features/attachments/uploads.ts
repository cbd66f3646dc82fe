import { LIMITS } from '@inbox/core/limits';
import type { Attachment } from '@inbox/core/models/item';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import { isUniqueViolation } from '../../platform/db/unique-violation';
import { findFiles, retainFiles, storeFile } from '../../platform/files/file-store';
import { isDecodableImageType, prepareFile } from '../../platform/files/prepare-file';
import { ApiError, createFieldError, createIdConflictError } from '../../platform/http/api-error';
import { consumeQuota } from '../../platform/quotas';
import { addMilliseconds, DAY_MS } from '../../platform/time';

const UNCLAIMED_UPLOAD_LIFETIME_MS = 2 * DAY_MS;
const DAILY_UPLOAD_LIMIT = 2000;

interface Upload {
  id: string;
  name?: string;
  content: Buffer;
}

/** Idempotent by `upload.id`. The file is deleted unless `claimUploads` is called in time. */
export async function storeUpload(
  { db, clock }: ServerContext,
  workspaceId: string,
  upload: Upload,
): Promise<Attachment> {
  const quota = { key: `uploads:${workspaceId}`, limit: DAILY_UPLOAD_LIMIT, windowMs: DAY_MS };
  if (!(await consumeQuota(db, quota, clock.now()))) {
    throw new ApiError(429, {
      code: 'daily_limit',
      message: `You’ve reached the limit of ${DAILY_UPLOAD_LIMIT} files a day.`,
    });
  }
  const file = await prepareFile(upload);
  if (isDecodableImageType(file.contentType) && !file.image) {
    throw createFieldError(
      'file',
      `That picture is damaged or larger than ${LIMITS.imagePixels / 1e6} megapixels.`,
    );
  }

  const expiresAt = addMilliseconds(clock.now(), UNCLAIMED_UPLOAD_LIFETIME_MS);
  try {
    return await db
      .transaction()
      .execute((tx) => storeFile(tx, workspaceId, file, { id: upload.id, expiresAt }));
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    const [existing] = await findFiles(db, workspaceId, [upload.id]);
    if (!existing) throw createIdConflictError();
    return existing;
  }
}

/** Makes the workspace's uploads permanent. Throws a 400 ApiError if one of them is missing. */
export async function claimUploads(
  tx: Database,
  workspaceId: string,
  fileIds: string[],
): Promise<Attachment[]> {
  const attachments = await findFiles(tx, workspaceId, fileIds);
  if (attachments.length !== new Set(fileIds).size) {
    throw createFieldError('attachmentIds', 'An attachment is missing. Attach it again.');
  }
  await retainFiles(tx, fileIds);
  return attachments;
}
