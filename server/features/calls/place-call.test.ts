import { randomUUID } from 'node:crypto';
import { PAGE_SIZE } from '@inbox/core/limits';
import { CUSTOMER_PHONE, type TestBusiness } from '../../../test/support/test-business';
import { connectCallDevice, createTestCall } from '../../../test/support/test-calls';
import { insertInboundItems } from '../../../test/support/test-items';
import { setUpTestServer } from '../../../test/support/test-server';

const server = setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
});

async function placeCall(to = CUSTOMER_PHONE, id: string = randomUUID()) {
  await business.api.placeCall({ id, to });
  return createTestCall(server, id);
}

test('calls a number as typed from the business number', async () => {
  const call = await placeCall('(415) 555-0123');

  expect(await call.waitForCommand('placeCall')).toMatchObject({
    from: business.number,
    to: CUSTOMER_PHONE,
  });
});

test('an answered call is one outbound item with its member', async () => {
  const call = await placeCall();

  await call.connect();
  await call.end();

  expect(await business.listNewestItems()).toMatchObject([
    { kind: 'call', direction: 'out', status: 'answered', handledByMemberId: business.memberId },
  ]);
});

test.each([
  ['busy', 'The line was busy.'],
  ['no_answer', null],
  ['failed', 'The call couldn’t be connected.'],
] as const)('a call that ends with %s is an unanswered item', async (reason, failureReason) => {
  const device = await connectCallDevice(business);
  const call = await placeCall();

  await call.end(reason);

  expect(await device.waitForStatus(call, 'ended')).toMatchObject({ outcome: reason });
  expect(await business.listNewestItems()).toMatchObject([
    { direction: 'out', status: 'missed', durationSec: null, failureReason },
  ]);
});

test('an unanswered call does not clear Needs reply', async () => {
  await business.receiveText('Call me');

  await (await placeCall()).end('no_answer');

  expect((await business.getNewestConversation()).waitingSince).not.toBeNull();
});

test.each([
  ['555-0123', /full phone number/],
  ['911', /phone’s own dialer/],
  ['9-8-8', /phone’s own dialer/],
  ['1 900 555 0123', /Premium-rate/],
  ['+44 20 7946 0123', /country/],
])('refuses %s with a reason', async (to, message) => {
  await expect(placeCall(to)).rejects.toMatchObject({
    field: 'to',
    message: expect.stringMatching(message),
  });
});

test('refuses the business’s own number', async () => {
  await expect(placeCall(business.number)).rejects.toThrow('That’s your own business number.');
});

test('refuses an ID that an item already has', async () => {
  const { id } = await business.sendText('Hello');

  await expect(placeCall(CUSTOMER_PHONE, id)).rejects.toMatchObject({ code: 'id_conflict' });
});

test('a provider failure ends the call', async () => {
  const id = randomUUID();
  server.callControl.failNextCommand('placeCall');

  await expect(placeCall(CUSTOMER_PHONE, id)).rejects.toMatchObject({ code: 'call_failed' });
  expect(await createTestCall(server, id).getState()).toBe('ended');
});

test('a new call ends the one that the device left open', async () => {
  const abandonedCall = await placeCall();

  await placeCall();

  expect(await abandonedCall.getState()).toBe('ended');
});

describe('recent calls', () => {
  const MISSED_CALL = { kind: 'call', status: 'missed' } as const;

  test('pages through every call and no text', async () => {
    await insertInboundItems(server, business, [...Array(PAGE_SIZE + 1).fill(MISSED_CALL), {}]);

    const firstPage = await business.api.listRecentCalls();
    const secondPage = await business.api.listRecentCalls({ cursor: firstPage.nextCursor! });

    const items = [...firstPage.items, ...secondPage.items];
    expect(new Set(items.map((item) => item.id)).size).toBe(PAGE_SIZE + 1);
    expect(secondPage).toMatchObject({
      contacts: [{ phones: [CUSTOMER_PHONE] }],
      nextCursor: null,
    });
  });

  test('leaves out blocked contacts', async () => {
    await insertInboundItems(server, business, [MISSED_CALL]);

    await business.api.blockAddress({ address: CUSTOMER_PHONE });

    expect((await business.api.listRecentCalls()).items).toEqual([]);
  });
});
