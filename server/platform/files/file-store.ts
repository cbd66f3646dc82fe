import { buffer } from 'node:stream/consumers';
import { MEGABYTE } from '@inbox/core/limits';
import { getFileUrl } from '@inbox/core/models/file-urls';
import type { Attachment } from '@inbox/core/models/item';
import { sql, type Insertable } from 'kysely';
import { v7 as generateId } from 'uuid';
import type { Database, Tables } from '../db/database';
import { defineBatchedInsert } from '../db/define-batched-insert';
import type { PreparedFile } from './prepare-file';

const READ_CHUNK_BYTES = MEGABYTE;

/** A file that has its IDs but is not stored yet. */
export interface NewFile {
  workspaceId: string;
  attachment: Attachment;
  content: Buffer;
  thumbnail: Buffer | undefined;
}

const insertFileRow = defineBatchedInsert((db, rows: Insertable<Tables['files']>[]) =>
  db.insertInto('files').values(rows),
);

export function createFile(workspaceId: string, file: PreparedFile, id = generateId()): NewFile {
  const { name, contentType, content } = file;
  const image = file.image && {
    width: file.image.width,
    height: file.image.height,
    thumbnailId: generateId(),
  };
  const attachment = { id, name, contentType, size: content.length, url: getFileUrl(id), image };
  return { workspaceId, attachment, content, thumbnail: file.image?.thumbnail };
}

/** The file is deleted after `expiresAt`, unless `retainFiles` is called first. */
export async function insertFile(
  tx: Database,
  { workspaceId, attachment, content, thumbnail }: NewFile,
  expiresAt: Date | null = null,
): Promise<void> {
  const { url, image, ...metadata } = attachment;
  await insertFileRow(tx, {
    ...metadata,
    workspaceId,
    parentId: null,
    image: image && JSON.stringify(image),
    content,
    expiresAt,
  });
  if (!image || !thumbnail) return;
  await insertFileRow(tx, {
    id: image.thumbnailId,
    name: metadata.name,
    contentType: 'image/jpeg',
    size: thumbnail.length,
    workspaceId,
    parentId: metadata.id,
    image: null,
    content: thumbnail,
    expiresAt: null,
  });
}

export async function storeFile(
  tx: Database,
  workspaceId: string,
  preparedFile: PreparedFile,
  { id, expiresAt }: { id?: string; expiresAt?: Date } = {},
): Promise<Attachment> {
  const file = createFile(workspaceId, preparedFile, id);
  await insertFile(tx, file, expiresAt);
  return file.attachment;
}

/** Returns the workspace's files among `fileIds`, in that order. */
export async function findFiles(
  db: Database,
  workspaceId: string,
  fileIds: string[],
): Promise<Attachment[]> {
  if (fileIds.length === 0) return [];
  const rows = await db
    .selectFrom('files')
    .select(['id', 'name', 'contentType', 'size', 'image'])
    .where('workspaceId', '=', workspaceId)
    .where('id', 'in', fileIds)
    .execute();
  return rows
    .map((row) => ({ ...row, url: getFileUrl(row.id) }))
    .sort((a, b) => fileIds.indexOf(a.id) - fileIds.indexOf(b.id));
}

/** Yields bytes `start` to `end` inclusive. The caller must have checked the file's workspace. */
export async function* streamFile(
  db: Database,
  fileId: string,
  { start, end }: { start: number; end: number } = { start: 0, end: Infinity },
): AsyncGenerator<Buffer> {
  for (let offset = start; offset <= end; offset += READ_CHUNK_BYTES) {
    const length = Math.min(READ_CHUNK_BYTES, end - offset + 1);
    const { chunk } = await db
      .selectFrom('files')
      .select(sql<Buffer>`substring(content from ${offset + 1} for ${length})`.as('chunk'))
      .where('id', '=', fileId)
      .executeTakeFirstOrThrow();
    yield chunk;
    if (chunk.length < length) return;
  }
}

/** The caller must have checked the file's workspace. */
export function readFile(db: Database, fileId: string): Promise<Buffer> {
  return buffer(streamFile(db, fileId));
}

export async function retainFiles(db: Database, fileIds: string[]): Promise<void> {
  if (fileIds.length === 0) return;
  await db.updateTable('files').set({ expiresAt: null }).where('id', 'in', fileIds).execute();
}

export async function deleteFile(db: Database, fileId: string): Promise<void> {
  await db.deleteFrom('files').where('id', '=', fileId).execute();
}

export async function deleteExpiredFiles(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('files').where('expiresAt', '<', now.toISOString()).execute();
}
