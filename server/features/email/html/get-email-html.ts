import type { emailRoutes } from '@inbox/core/contract/email';
import type { RouteInput } from '@inbox/core/contract/route';
import type { Attachment, Item } from '@inbox/core/models/item';
import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type { Database } from '../../../platform/db/database';
import type { InlineImage } from '../../../platform/db/tables/email';
import { readFile } from '../../../platform/files/file-store';
import { createNotFoundError } from '../../../platform/http/api-error';
import { getItem } from '../../inbox/item-store';
import type { MailWorkers } from '../mail-workers';
import type { SanitizedEmail } from './sanitize-email-html';

const MAX_FULL_SIZE_IMAGE_BYTES = 200_000;
const MAX_INLINE_IMAGE_COUNT = 50;

/** A large picture is embedded as its thumbnail. The full one is among the attachments. */
async function readDataUrl(db: Database, attachment: Attachment): Promise<string> {
  const { id, contentType } =
    attachment.image && attachment.size > MAX_FULL_SIZE_IMAGE_BYTES
      ? { id: attachment.image.thumbnailId, contentType: 'image/jpeg' }
      : attachment;
  return `data:${contentType};base64,${(await readFile(db, id)).toString('base64')}`;
}

async function readInlineImages(
  db: Database,
  item: Item,
  inlineImages: InlineImage[],
): Promise<Map<string, string>> {
  const dataUrls = new Map<string, string>();
  for (const { contentId, fileId } of inlineImages.slice(0, MAX_INLINE_IMAGE_COUNT)) {
    const attachment = item.attachments.find(({ id }) => id === fileId);
    if (attachment) dataUrls.set(contentId, await readDataUrl(db, attachment));
  }
  return dataUrls;
}

function renderTextAsHtml({ body, quotedText }: Item): string {
  const quote = quotedText && createElement('blockquote', { type: 'cite' }, quotedText);
  return renderToStaticMarkup(
    createElement('div', { style: { whiteSpace: 'pre-wrap' } }, body, quote),
  );
}

export async function getEmailHtml(
  db: Database,
  workers: MailWorkers,
  workspaceId: string,
  { id, remoteImages }: RouteInput<typeof emailRoutes.getEmailHtml>,
): Promise<SanitizedEmail> {
  const item = await getItem(db, workspaceId, id);
  if (item.kind !== 'email') throw createNotFoundError('email');
  const message = await db
    .selectFrom('emailMessages')
    .select(['html', 'inlineImages'])
    .where('itemId', '=', id)
    .executeTakeFirst();
  return workers.runExclusiveTask('sanitizeEmailHtml', {
    html: message?.html ?? renderTextAsHtml(item),
    inlineImages: await readInlineImages(db, item, message?.inlineImages ?? []),
    allowsRemoteImages: remoteImages === 'allowed',
    foldsQuote: item.quotedText !== null,
  });
}
