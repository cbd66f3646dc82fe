import { sql } from 'kysely';
import {
  CUSTOMER_PHONE,
  OTHER_CUSTOMER_PHONE,
  type TestBusiness,
} from '../../../test/support/test-business';
import { CLOSED_WEEK } from '../../../test/support/test-hours';
import { insertInboundItems } from '../../../test/support/test-items';
import { setUpTestServer } from '../../../test/support/test-server';

const server = setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
});

const receiveSecondaryText = (body: string) =>
  business.receiveText(body, { from: OTHER_CUSTOMER_PHONE });

/** Merges the contact of CUSTOMER_PHONE (the primary) with that of OTHER_CUSTOMER_PHONE. */
async function mergeCustomers() {
  const { api } = business;
  const primary = await api.createContact({ phones: [CUSTOMER_PHONE] });
  const secondary = await api.createContact({ phones: [OTHER_CUSTOMER_PHONE] });
  const contact = await api.mergeContacts({ id: primary.id, otherContactIds: [secondary.id] });
  return { contact, secondary };
}

test('joins the timelines in order of arrival', async () => {
  await business.receiveText('first');
  await receiveSecondaryText('second');
  await business.receiveText('third');

  await mergeCustomers();

  const items = await business.listNewestItems();
  expect(items.map((item) => item.body)).toEqual(['first', 'second', 'third']);
});

test('leaves one conversation with the combined summary', async () => {
  await business.receiveText('older', { received_at: '2026-10-01T10:00:00Z' });
  await receiveSecondaryText('newer');

  const { contact } = await mergeCustomers();

  expect((await business.api.listConversations()).conversations).toMatchObject([
    { id: contact.id, snippet: 'newer', unreadCount: 2, waitingSince: '2026-10-01T10:00:00.000Z' },
  ]);
});

test('publishes tombstones that name the survivor, and the moved items', async () => {
  await business.receiveText('Hi');
  await receiveSecondaryText('Hello');

  const { contact, secondary } = await mergeCustomers();

  const changes = await business.api.getChanges({ since: secondary.sequence });
  const tombstone = { id: secondary.id, replacedById: contact.id };
  expect(changes).toMatchObject({
    tombstones: [tombstone, tombstone],
    conversations: [{ id: contact.id, snippet: 'Hello' }],
    items: [{ conversationId: contact.id }],
  });
});

test('rewrites only the items of the shorter timeline', async () => {
  await business.receiveText('short');
  await receiveSecondaryText('long 1');
  await receiveSecondaryText('long 2');

  const { secondary } = await mergeCustomers();

  const { items } = await business.api.getChanges({ since: secondary.sequence });
  expect(items).toMatchObject([{ body: 'short', conversationId: secondary.id }]);
});

test('keeps the edited contact’s name when the other has the longer timeline', async () => {
  const { api } = business;
  const edited = await api.createContact({ name: 'Jo Park', phones: [CUSTOMER_PHONE] });
  const other = await api.createContact({ name: 'Jo (work)', phones: [OTHER_CUSTOMER_PHONE] });
  await receiveSecondaryText('Hello');

  const contact = await api.mergeContacts({ id: edited.id, otherContactIds: [other.id] });

  expect(contact).toMatchObject({ id: other.id, name: 'Jo Park' });
});

test('joins three contacts, whichever has the longest timeline', async () => {
  await insertInboundItems(server, business, [
    { fromAddr: CUSTOMER_PHONE },
    { fromAddr: OTHER_CUSTOMER_PHONE },
    { fromAddr: OTHER_CUSTOMER_PHONE },
    { fromAddr: 'jo@example.com' },
  ]);
  const contactIds = (await business.api.listConversations()).conversations.map(({ id }) => id);

  await business.api.mergeContacts({ id: contactIds[0], otherContactIds: contactIds });

  expect(await business.listNewestItems()).toHaveLength(4);
});

test('a later text from the merged number joins the conversation', async () => {
  const { contact } = await mergeCustomers();

  await receiveSecondaryText('Hello');

  expect(await business.getNewestConversation()).toMatchObject({ id: contact.id });
});

test('keeps the secondary’s opt-out', async () => {
  await receiveSecondaryText('STOP');

  const { contact } = await mergeCustomers();

  expect(contact.optedOutPhones).toEqual([OTHER_CUSTOMER_PHONE]);
});

test('keeps the secondary’s block', async () => {
  await business.receiveText('Hello');
  await business.api.blockAddress({ address: OTHER_CUSTOMER_PHONE });

  const { contact } = await mergeCustomers();

  const { conversations } = await business.api.listConversations({ filter: 'blocked' });
  expect(conversations).toMatchObject([{ id: contact.id }]);
});

test('keeps the secondary’s auto-reply slot', async () => {
  await business.api.updateBusinessHours({ days: CLOSED_WEEK });
  await receiveSecondaryText('Hello');
  await mergeCustomers();

  await business.receiveText('Hello again');

  expect((await business.listNewestItems()).filter((item) => item.autoReply)).toHaveLength(1);
});

test('a snoozed conversation does not hide the one merged into it', async () => {
  await receiveSecondaryText('Needs a reply');
  await business.receiveText('Snoozed');
  const { id } = await business.getNewestConversation();
  await business.api.updateConversation({ id, snoozedUntil: '2099-01-01T00:00:00Z' });

  await mergeCustomers();

  expect(await business.getNewestConversation()).toMatchObject({ id, snoozedUntil: null });
});

describe('with typed details', () => {
  const details = { name: 'Jo Park', phones: ['(415) 555-0124'], note: 'Has a dog' };
  const expectedContact = {
    name: 'Jo Park',
    phones: [OTHER_CUSTOMER_PHONE],
    emails: ['jo@example.com'],
    note: 'Has a dog\n\nGate code 42',
  };
  let otherContactIds: string[];

  beforeEach(async () => {
    const holder = await business.api.createContact({
      ...expectedContact,
      name: 'Jo',
      note: 'Gate code 42',
    });
    otherContactIds = [holder.id];
  });

  test('a new contact is combined with the holder', async () => {
    await business.api.mergeContacts({ ...details, otherContactIds });

    expect((await business.api.listContacts()).contacts).toMatchObject([expectedContact]);
  });

  test('an edit that replaces a number is applied together with the merge', async () => {
    const { id } = await business.api.createContact({ name: 'J', phones: [CUSTOMER_PHONE] });

    await business.api.mergeContacts({ id, ...details, otherContactIds });

    expect((await business.api.listContacts()).contacts).toMatchObject([expectedContact]);
  });

  test('an invalid number rolls the merge back', async () => {
    const { id } = await business.api.createContact({ name: 'J', phones: [CUSTOMER_PHONE] });

    const request = business.api.mergeContacts({ id, phones: ['555'], otherContactIds });

    await expect(request).rejects.toMatchObject({ field: 'phones.0' });
    expect((await business.api.listContacts()).contacts).toHaveLength(2);
  });

  test('another workspace cannot merge the contact', async () => {
    const { api } = await server.createBusiness();

    const request = api.mergeContacts({ ...details, otherContactIds });

    await expect(request).rejects.toMatchObject({ status: 404 });
  });
});

test('"No caller ID" cannot be merged', async () => {
  await business.receiveText('Hello', { from: 'anonymous' });
  const withheld = await business.getNewestConversation();
  const { id } = await business.api.createContact({ phones: [CUSTOMER_PHONE] });

  const request = business.api.mergeContacts({ id, otherContactIds: [withheld.id] });

  await expect(request).rejects.toMatchObject({ code: 'withheld_contact' });
});

// A merge deletes the secondary contact, which would cascade to the rows of any table that it skips.
test('only the tables that mergeContacts moves refer to a contact or a conversation', async () => {
  const { rows } = await sql<{ name: string }>`
    select distinct conrelid::regclass::text as name from pg_constraint
    where confrelid in ('contacts'::regclass, 'conversations'::regclass)
    order by name`.execute(server.context.db);

  expect(rows.map((row) => row.name)).toEqual([
    'auto_reply_slots',
    'contact_addresses',
    'conversations',
    'dismissed_suggestions',
    'items',
  ]);
});
