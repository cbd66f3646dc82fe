import { OTHER_CUSTOMER_PHONE, type TestBusiness } from '../../../test/support/test-business';
import { insertInboundItems } from '../../../test/support/test-items';
import { setUpTestServer } from '../../../test/support/test-server';

const server = setUpTestServer();
let business: TestBusiness;
let since: number;

beforeEach(async () => {
  business = await server.createBusiness();
  await business.receiveText('earlier');
  since = (await business.api.getChanges()).sequence;
});

test('returns a snapshot without "since"', async () => {
  expect(await business.api.getChanges()).toMatchObject({
    isSnapshot: true,
    business: { number: business.number, address: business.address },
    conversations: [{ snippet: 'earlier' }],
    items: [{ body: 'earlier' }],
  });
});

test('returns only the rows changed after "since"', async () => {
  await business.receiveText('later', { from: OTHER_CUSTOMER_PHONE });

  expect(await business.api.getChanges({ since })).toMatchObject({
    isSnapshot: false,
    business: null,
    conversations: [{ snippet: 'later' }],
    contacts: [{ phones: [OTHER_CUSTOMER_PHONE] }],
    items: [{ body: 'later' }],
  });
});

test('returns the business document after a setting changes', async () => {
  await business.api.updateWorkspace({ name: 'Acme Heating' });

  expect((await business.api.getChanges({ since })).business?.workspace.name).toBe('Acme Heating');
});

test('returns a tombstone for a deleted item', async () => {
  const { id } = await business.sendText('Tomorrow', { sendAt: '2999-01-01T00:00:00Z' });
  await business.api.cancelItem({ id });

  expect(await business.api.getChanges({ since })).toMatchObject({
    items: [],
    tombstones: [{ entity: 'item', id }],
  });
});

test('returns a snapshot to a client that is far behind', async () => {
  await insertInboundItems(server, business, Array(501).fill({}));

  expect(await business.api.getChanges({ since })).toMatchObject({ isSnapshot: true });
});

test('a snapshot names the contacts that were merged after "since"', async () => {
  const [survivor] = (await business.api.listContacts()).contacts;
  const absorbed = await business.api.createContact({ phones: [OTHER_CUSTOMER_PHONE] });
  await business.api.mergeContacts({ id: survivor!.id, otherContactIds: [absorbed.id] });

  expect(await business.api.getChanges({ since, historyId: 'earlier' })).toMatchObject({
    isSnapshot: true,
    tombstones: [{ id: absorbed.id, replacedById: survivor!.id }],
  });
});

test('returns a snapshot to a client that is ahead of a restored server', async () => {
  expect(await business.api.getChanges({ since: since + 1 })).toMatchObject({
    isSnapshot: true,
    sequence: since,
  });
});

test('returns a delta for a cursor of the current history', async () => {
  const { historyId } = await business.api.getChanges();

  expect(await business.api.getChanges({ since, historyId })).toMatchObject({ isSnapshot: false });
});
