import { storeInboundEmail } from '@inbox/server/features/email/inbound/store-inbound-email';
import { parseMail } from '@inbox/server/features/email/parsing/parse-mail';
import { receiveText } from '@inbox/server/features/texts/receive-text';
import { sql } from 'kysely';
import type { TestBusiness } from './support/test-business';
import { CLOSED_WEEK } from './support/test-hours';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();

// These bypass HTTP and SMTP, so that all messages arrive in one tick and join one batch.

async function receiveTexts(businesses: TestBusiness[], label: string) {
  await Promise.all(
    businesses.map(({ number, workspaceId }) => {
      const sms = { from: '+14155550123', to: number, body: `${label} ${workspaceId}`, media: [] };
      return receiveText(server.context, sms, label);
    }),
  );
}

async function receiveEmails(businesses: TestBusiness[], label: string) {
  const raw = Buffer.from(`From: jo@customer.test\r\nMessage-ID: <${label}@customer.test>\r\n\r\n`);
  const sender = { fromAddr: 'jo@customer.test', isAutomatic: false, mayBeForged: false };
  const email = { ...(await parseMail(raw)), ...sender, raw, files: [] };
  await Promise.all(
    businesses.map(({ address, workspaceId }) =>
      storeInboundEmail(
        server.context,
        { ...email, body: `${label} ${workspaceId}` },
        { address, workspaceId },
      ),
    ),
  );
}

describe.each([
  ['texts', receiveTexts],
  ['emails', receiveEmails],
])('simultaneous %s from one customer to several businesses', (_, receiveMessages) => {
  let businesses: TestBusiness[];

  // Each business takes another path, so their statements interleave.
  beforeAll(async () => {
    const newBusiness = await server.createBusiness();
    const contactedBusiness = await server.createBusiness();
    const closedBusiness = await server.createBusiness();
    await receiveMessages([contactedBusiness], 'earlier');
    await closedBusiness.api.updateBusinessHours({ days: CLOSED_WEEK });
    businesses = [newBusiness, contactedBusiness, closedBusiness];

    await receiveMessages(businesses, 'batched');
  });

  test('each reach their own business', async () => {
    for (const business of businesses) {
      const items = await business.listNewestItems();

      expect(items.filter(({ body }) => body?.startsWith('batched'))).toMatchObject([
        { body: `batched ${business.workspaceId}` },
      ]);
    }
  });

  // A batch that fails is repeated write by write, which no response reveals.
  test('commit in one transaction', async () => {
    const workspaceIds = businesses.map(({ workspaceId }) => workspaceId);

    const transactions = await server.context.db
      .selectFrom('items')
      .select(sql<string>`xmin::text`.as('id'))
      .distinct()
      .where('workspaceId', 'in', workspaceIds)
      .where('body', 'like', 'batched%')
      .execute();

    expect(transactions).toHaveLength(1);
  });
});
