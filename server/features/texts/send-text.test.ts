import { randomUUID } from 'node:crypto';
import { CUSTOMER_PHONE, type TestBusiness } from '../../../test/support/test-business';
import { setUpTestServer } from '../../../test/support/test-server';
import { waitUntil } from '../../../test/support/wait-until';

const server = setUpTestServer({ SEND_TIMEOUT_MS: '500', DAILY_TEXT_LIMIT: '5' });
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
});

const spyOnCarrier = () => jest.spyOn(server.smsNetwork, 'sendSms');
const listSentBodies = () => business.listSentTexts().map((text) => text.body);

function waitForStatuses(expectedStatuses: string[]) {
  return waitUntil(async () => {
    const items = await business.listNewestItems();
    expect(items.map((item) => item.status)).toEqual(expectedStatuses);
    return items;
  });
}

test('delivers a text to a number as typed', async () => {
  await business.sendText('On my way', { to: '(415) 555-0123' });

  await waitForStatuses(['delivered']);
  expect(business.listSentTexts()).toMatchObject([{ to: CUSTOMER_PHONE, body: 'On my way' }]);
});

test('records the member who sent the text', async () => {
  const item = await business.sendText('On my way');

  expect(item.handledByMemberId).toBe(business.memberId);
});

test('repeated requests with one ID send one text', async () => {
  const id = randomUUID();
  await Promise.all([business.sendText('Hello', { id }), business.sendText('Hello', { id })]);

  await waitForStatuses(['delivered']);
  expect(listSentBodies()).toEqual(['Hello']);
});

test('a request that is repeated after the delivery sends no second text', async () => {
  const { id } = await business.sendText('Hello');
  await waitForStatuses(['delivered']);

  await business.sendText('Hello', { id });

  expect(await business.listNewestItems()).toMatchObject([{ id, status: 'delivered' }]);
  expect(listSentBodies()).toEqual(['Hello']);
});

test('a text that the carrier accepts before timing out reaches the customer once', async () => {
  const { sendSms } = server.smsNetwork;
  const carrier = spyOnCarrier().mockReturnValueOnce(new Promise(() => undefined));
  await business.sendText('Hello');
  await waitForStatuses(['delivered']);

  // The carrier processes the first attempt late, so that no receipt prevents the retry.
  await sendSms(carrier.mock.calls[0][0]);

  expect(listSentBodies()).toEqual(['Hello']);
});

test('retries a timed-out send with the item ID as idempotency key', async () => {
  const carrier = spyOnCarrier().mockReturnValueOnce(new Promise(() => undefined));
  const { id } = await business.sendText('Hello');

  await waitForStatuses(['delivered']);
  expect(carrier.mock.calls.map(([sms]) => sms.idempotencyKey)).toEqual([id, id]);
});

test('fails after three retries', async () => {
  const carrier = spyOnCarrier().mockRejectedValue(new Error('Connection refused'));
  await business.sendText('Hello');

  await waitForStatuses(['failed']);
  expect(carrier).toHaveBeenCalledTimes(4);
});

test('Retry keeps the idempotency key if the earlier result is unknown', async () => {
  const carrier = spyOnCarrier().mockRejectedValue(new Error('Connection reset'));
  const { id } = await business.sendText('Hello');
  await waitForStatuses(['failed']);
  carrier.mockRestore();

  await business.api.retryItem({ id });

  await waitForStatuses(['delivered']);
  expect(business.listSentTexts()).toMatchObject([{ idempotencyKey: id }]);
});

test('Retry uses a new idempotency key after a rejection', async () => {
  spyOnCarrier().mockResolvedValueOnce({ outcome: 'rejected', reason: 'Filtered.' });
  const { id } = await business.sendText('Hello');
  await waitForStatuses(['failed']);

  await business.api.retryItem({ id });

  await waitForStatuses(['delivered']);
  expect(business.listSentTexts()[0].idempotencyKey).not.toBe(id);
});

test('keeps the order of texts to one contact across retries', async () => {
  spyOnCarrier().mockReturnValueOnce(new Promise(() => undefined));
  for (const body of ['first', 'second', 'third']) await business.sendText(body);

  await waitForStatuses(['delivered', 'delivered', 'delivered']);
  expect(listSentBodies()).toEqual(['first', 'second', 'third']);
});

test('a late "sent" receipt leaves the text delivered', async () => {
  const { id } = await business.sendText('Hello');
  await waitForStatuses(['delivered']);

  await server.smsNetwork.postReceipt({ idempotency_key: id, status: 'sent' });

  expect(await business.listNewestItems()).toMatchObject([{ status: 'delivered' }]);
});

test('a "failed" receipt stores its reason', async () => {
  spyOnCarrier().mockResolvedValue({ outcome: 'accepted' });
  const { id } = await business.sendText('Hello');
  await waitForStatuses(['sent']);

  await server.smsNetwork.postReceipt({
    idempotency_key: id,
    status: 'failed',
    reason: 'Unreachable.',
  });

  expect(await business.listNewestItems()).toMatchObject([
    { status: 'failed', failureReason: 'Unreachable.' },
  ]);
});

test.each([
  ['an empty body', { body: '  ' }, 'body'],
  ['a body over 1,600 characters', { body: 'a'.repeat(1601) }, 'body'],
  ['an incomplete number', { to: '555-0123' }, 'to'],
  ['a premium-rate number', { to: '+19005550123' }, 'to'],
  ['a foreign number', { to: '+442079460123' }, 'to'],
  ['an unknown attachment', { attachmentIds: [randomUUID()] }, 'attachmentIds'],
])('rejects %s', async (_, input, field) => {
  await expect(business.sendText('Hello', input)).rejects.toMatchObject({ status: 400, field });
});

test('rejects a text over the daily limit', async () => {
  for (let index = 0; index < 5; index++) await business.sendText('Hello');

  await expect(business.sendText('Hello')).rejects.toMatchObject({
    status: 429,
    message: expect.stringContaining('5 texts a day'),
  });
  await waitUntil(() => expect(listSentBodies()).toHaveLength(5));
});

describe('a scheduled text', () => {
  const getFutureTime = (delayMs: number) => new Date(Date.now() + delayMs).toISOString();

  test('is sent at its time', async () => {
    const sendAt = getFutureTime(1000);
    await business.sendText('Good morning', { sendAt });

    await waitForStatuses(['delivered']);
    expect(Date.parse(business.listSentTexts()[0].sentAt)).toBeGreaterThanOrEqual(
      Date.parse(sendAt),
    );
  });

  test('does not delay a later text', async () => {
    await business.sendText('Tomorrow', { sendAt: getFutureTime(3_600_000) });
    await business.sendText('Now');

    await waitForStatuses(['queued', 'delivered']);
    expect(listSentBodies()).toEqual(['Now']);
  });

  test('can be cancelled', async () => {
    await business.receiveText('Hello');
    const { id } = await business.sendText('Tomorrow', { sendAt: getFutureTime(3_600_000) });

    await business.api.cancelItem({ id });

    expect(await business.listNewestItems()).toMatchObject([{ body: 'Hello' }]);
  });

  test('leaves no conversation if it was the only item and is cancelled', async () => {
    const { id } = await business.sendText('Tomorrow', { sendAt: getFutureTime(3_600_000) });

    await business.api.cancelItem({ id });

    expect((await business.api.listConversations()).conversations).toEqual([]);
  });
});

test('a delivered text cannot be cancelled', async () => {
  const { id } = await business.sendText('Hello');
  await waitForStatuses(['delivered']);

  await expect(business.api.cancelItem({ id })).rejects.toMatchObject({ status: 409 });
});
