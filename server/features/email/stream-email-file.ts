import type { Item } from '@inbox/core/models/item';
import MailComposer from 'nodemailer/lib/mail-composer';
import type { Database } from '../../platform/db/database';
import { streamFile } from '../../platform/files/file-store';
import { composeEmail } from './outbound/compose-email';

/**
 * Yields an email item of the workspace as an .eml file: inbound mail as it was received, and
 * outbound mail composed again with the current signature.
 */
export async function* streamEmailFile(
  db: Database,
  workspaceId: string,
  item: Item,
): AsyncGenerator<Buffer> {
  if (item.email?.rawFileId) {
    yield* streamFile(db, item.email.rawFileId);
  } else {
    const message = await composeEmail(db, workspaceId, item);
    yield* new MailComposer(message).compile().createReadStream();
  }
}
