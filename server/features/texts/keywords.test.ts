import type { TestBusiness } from '../../../test/support/test-business';
import { setUpTestServer } from '../../../test/support/test-server';
import { waitUntil } from '../../../test/support/wait-until';

const server = setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
});

test('STOP makes later texts fail with a reason', async () => {
  await business.receiveText('Stop.');

  await expect(business.sendText('Hello')).rejects.toMatchObject({ code: 'opted_out' });
});

test('a repeated STOP gets one confirmation', async () => {
  await business.receiveText('STOP');
  await business.receiveText('stop');

  expect((await business.listNewestItems()).filter((item) => item.autoReply)).toHaveLength(1);
  await waitUntil(() =>
    expect(business.listSentTexts()).toMatchObject([
      { body: expect.stringContaining('unsubscribed') },
    ]),
  );
});

test('START allows texts again', async () => {
  await business.receiveText('STOP');
  await business.receiveText('START');

  await expect(business.sendText('Hello')).resolves.toMatchObject({ status: 'queued' });
});

test('a START that was sent before STOP but arrives after it is ignored', async () => {
  await business.receiveText('STOP', { received_at: '2026-10-02T17:05:00Z' });
  await business.receiveText('START', { received_at: '2026-10-02T17:04:00Z' });

  await expect(business.sendText('Hello')).rejects.toMatchObject({ code: 'opted_out' });
});

test('a sentence that starts with a keyword does not opt out', async () => {
  await business.receiveText('Cancel my 3pm');

  await expect(business.sendText('Done')).resolves.toMatchObject({ status: 'queued' });
});

test('a text that is still queued when STOP arrives is not sent', async () => {
  jest.spyOn(server.smsNetwork, 'sendSms').mockImplementationOnce(async () => {
    await business.receiveText('STOP');
    throw new Error('Connection refused');
  });

  await business.sendText('Spring offer');

  await waitUntil(async () =>
    expect((await business.listNewestItems())[0]).toMatchObject({
      status: 'failed',
      failureReason: expect.stringContaining('STOP'),
    }),
  );
});
