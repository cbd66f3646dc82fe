import type { Item } from '@inbox/core/models/item';
import MailComposer from 'nodemailer/lib/mail-composer';
import type { Database } from '../../../platform/db/database';
import { composeEmail } from './compose-email';

/** Yields an outbound item as an .eml file, composed again with the current signature. */
export async function* streamSentEmail(
  db: Database,
  workspaceId: string,
  item: Item,
): AsyncGenerator<Buffer> {
  const message = await composeEmail(db, workspaceId, item);
  yield* new MailComposer(message).compile().createReadStream();
}
