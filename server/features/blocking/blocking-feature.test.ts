import { CUSTOMER_PHONE, type TestBusiness } from '../../../test/support/test-business';
import { setUpTestServer } from '../../../test/support/test-server';

const server = setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
});

async function listSnippets(filter: 'all' | 'blocked') {
  const { conversations } = await business.api.listConversations({ filter });
  return conversations.map((conversation) => conversation.snippet);
}

test.each([
  ['(415) 555-0123', CUSTOMER_PHONE],
  [' Spam@Example.com ', 'spam@example.com'],
  ['72975', '72975'],
])('blocks %j before it has sent anything', async (address, expectedAddress) => {
  await business.api.blockAddress({ address });

  const { contacts } = await business.api.listBlockedContacts();
  expect(contacts).toMatchObject([{ blockedAddresses: [expectedAddress] }]);
});

test('rejects an incomplete number', async () => {
  const request = business.api.blockAddress({ address: '555-0123' });

  await expect(request).rejects.toMatchObject({ status: 400, field: 'address' });
});

test('keeps a blocked number’s text under the blocked filter only', async () => {
  await business.api.blockAddress({ address: CUSTOMER_PHONE });

  await business.receiveText('Win a cruise');

  expect(await listSnippets('all')).toEqual([]);
  expect(await listSnippets('blocked')).toEqual(['Win a cruise']);
});

test('blocking a contact moves its conversation out of the inbox', async () => {
  await business.receiveText('Win a cruise');
  const { id } = await business.getNewestConversation();

  await business.api.setContactBlocked({ id, isBlocked: true });

  expect(await listSnippets('all')).toEqual([]);
});

test('unblocking returns a conversation to the inbox, even if it was snoozed', async () => {
  await business.receiveText('Hello');
  const { id } = await business.getNewestConversation();
  await business.api.updateConversation({ id, snoozedUntil: '2099-01-01T00:00:00Z' });
  await business.api.setContactBlocked({ id, isBlocked: true });

  await business.api.setContactBlocked({ id, isBlocked: false });

  expect(await listSnippets('all')).toEqual(['Hello']);
  expect((await business.api.listBlockedContacts()).contacts).toEqual([]);
});
