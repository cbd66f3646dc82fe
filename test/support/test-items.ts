import { findOrCreateContact } from '@inbox/server/features/contacts/contact-store';
import { insertItem, type NewItem } from '@inbox/server/features/inbox/item-store';
import type { ServerContext } from '@inbox/server/platform/context';
import { writeWorkspace } from '@inbox/server/platform/workspace-write';
import { CUSTOMER_PHONE, type TestBusiness } from './test-business';

/** Stores items in one write, without a carrier or SMTP. Each defaults to a received text. */
export function insertInboundItems(
  { context }: { context: ServerContext },
  business: TestBusiness,
  items: Partial<NewItem>[],
) {
  return writeWorkspace(context, business.workspaceId, async (write) => {
    for (const { fromAddr = CUSTOMER_PHONE, ...item } of items) {
      const contact = await findOrCreateContact(write, fromAddr);
      await insertItem(write, contact, {
        kind: 'sms',
        direction: 'in',
        status: 'received',
        fromAddr,
        toAddr: business.number,
        ...item,
      });
    }
  });
}
