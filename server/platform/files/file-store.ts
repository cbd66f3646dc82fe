import { buffer } from 'node:stream/consumers';
import { MEGABYTE } from '@inbox/core/limits';
import { getFileUrl } from '@inbox/core/models/file-urls';
import type { Attachment } from '@inbox/core/models/item';
import { sql, type Insertable } from 'kysely';
import { v7 as generateId } from 'uuid';
import type { Database, Tables } from '../db/database';
import { defineQuery } from '../db/define-query';
import type { PreparedFile } from './prepare-file';

const READ_CHUNK_BYTES = MEGABYTE;

interface StoreOptions {
  id?: string;
  /** The file is deleted after this time unless `retainFiles` is called first. */
  expiresAt?: Date;
}

const insertFileRow = defineQuery((db, row: Insertable<Tables['files']>) =>
  db.insertInto('files').values(row),
);

export async function storeFile(
  db: Database,
  workspaceId: string,
  file: PreparedFile,
  { id = generateId(), expiresAt }: StoreOptions = {},
): Promise<Attachment> {
  const { name, contentType, content } = file;
  const thumbnailId = generateId();
  const image = file.image && { width: file.image.width, height: file.image.height, thumbnailId };
  const metadata = { id, name, contentType, size: content.length };
  await insertFileRow(db, {
    ...metadata,
    workspaceId,
    content,
    expiresAt,
    image: image && JSON.stringify(image),
  });
  if (file.image) {
    const { thumbnail } = file.image;
    await insertFileRow(db, {
      id: thumbnailId,
      parentId: id,
      workspaceId,
      name,
      contentType: 'image/jpeg',
      size: thumbnail.length,
      content: thumbnail,
    });
  }
  return { ...metadata, url: getFileUrl(id), image };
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
