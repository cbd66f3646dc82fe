import { createDeliveryReport } from '@inbox/dev/stand-ins/mail-relay';
import type { TestBusiness } from '../../../../test/support/test-business';
import {
  CUSTOMER_EMAIL,
  receiveEmail,
  sendEmail,
  verifyDkim,
  waitForSentEmail,
} from '../../../../test/support/test-mail';
import { setUpTestServer } from '../../../../test/support/test-server';
import { waitUntil } from '../../../../test/support/wait-until';
import { deleteFile } from '../../../platform/files/file-store';
import { SmtpError } from '../inbound/smtp-error';

const server = setUpTestServer({ SEND_TIMEOUT_MS: '2000' });
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
});

const spyOnMailServer = () => jest.spyOn(server.mailCatcher, 'acceptMail');

function waitForStatus(expectedStatus: string) {
  return waitUntil(async () => {
    const [item] = await business.listNewestItems();
    expect(item?.status).toBe(expectedStatus);
    return item!;
  });
}

test('a 5xx reply fails the item at once, with the reply', async () => {
  const mailServer = spyOnMailServer().mockRejectedValue(new SmtpError(554, 'Looks like spam'));
  await sendEmail(business);

  expect((await waitForStatus('failed')).failureReason).toContain('554 Looks like spam');
  expect(mailServer).toHaveBeenCalledTimes(1);
});

test('a 4xx reply fails the item after three retries', async () => {
  const mailServer = spyOnMailServer().mockRejectedValue(new SmtpError(451, 'Try later'));
  await sendEmail(business);

  await waitForStatus('failed');
  expect(mailServer).toHaveBeenCalledTimes(4);
});

test('the retry after a timeout is the same message, with the same Message-ID', async () => {
  const mailServer = spyOnMailServer().mockReturnValueOnce(new Promise(() => undefined));
  const { id } = await sendEmail(business);

  const email = await waitForSentEmail(server, business.address);
  expect(email).toMatchObject({
    messageId: `<${id}@inbox.test>`,
    raw: mailServer.mock.calls[0]![0].raw,
  });
});

test('sends nothing if an attachment cannot be read', async () => {
  const file = await business.api.uploadFile({ name: 'quote.txt', content: Buffer.from('$90') });
  const mailServer = spyOnMailServer().mockImplementationOnce(async () => {
    await deleteFile(server.context.db, file.id);
    throw new SmtpError(451, 'Try later');
  });
  await sendEmail(business, { attachmentIds: [file.id] });

  await waitForStatus('failed');
  expect(mailServer).toHaveBeenCalledTimes(1);
});

describe('DKIM with the record that the server lists for the operator', () => {
  const EXPECTED_RESULT = { result: 'pass', signingDomain: 'inbox.test' };

  beforeAll(async () => {
    const zone = await (await server.api.fetchPath('/mail-dns-records.txt')).text();
    const [, host, strings] = /^(\S+) IN TXT "(.*)"$/m.exec(zone)!;
    server.dnsServer.publishRecord({
      type: 'TXT',
      host: host!,
      value: strings!.replaceAll('" "', ''),
    });
  });

  test('verifies mail from a free address', async () => {
    await sendEmail(business);
    const { raw } = await waitForSentEmail(server, business.address);

    expect(await verifyDkim(server, raw)).toEqual(EXPECTED_RESULT);
  });

  test('verifies system mail', async () => {
    await server.context.mailer.sendSystemMail({ to: CUSTOMER_EMAIL, subject: 'Hi', text: 'Hi' });
    const { raw } = await waitForSentEmail(server, 'no-reply@inbox.test');

    expect(await verifyDkim(server, raw)).toEqual(EXPECTED_RESULT);
  });
});

describe('mail to the return path', () => {
  let returnPath: string;

  beforeEach(async () => {
    await sendEmail(business);
    await waitForStatus('sent');
    returnPath = (await waitForSentEmail(server, business.address)).envelopeFrom;
  });

  const receiveReport = (action: 'failed' | 'delayed', smtpReply: string) =>
    receiveEmail(
      server,
      createDeliveryReport({ returnPath, recipient: CUSTOMER_EMAIL, action, smtpReply }),
    );

  test('a bounce fails the item, with the reason', async () => {
    await receiveReport('failed', '552 5.2.2 Over quota');

    expect(await business.listNewestItems()).toMatchObject([
      { status: 'failed', failureReason: expect.stringMatching(/mailbox is full.*Over quota/) },
    ]);
  });

  test('a bounce leaves other items to the same recipient alone', async () => {
    await sendEmail(business);
    await receiveReport('failed', '550 5.1.1 Unknown user');

    await waitUntil(async () =>
      expect(await business.listNewestItems()).toMatchObject([
        { status: 'failed' },
        { status: 'sent' },
      ]),
    );
  });

  test('a delay notice changes nothing', async () => {
    await receiveReport('delayed', '451 4.7.1 Greylisted');

    expect(await business.listNewestItems()).toMatchObject([{ status: 'sent' }]);
  });

  test('a vacation reply arrives in the conversation', async () => {
    await receiveEmail(server, { subject: 'Away', envelope: { from: '', to: returnPath } });

    expect(await business.listNewestItems()).toMatchObject([
      { status: 'sent' },
      { subject: 'Away', toAddr: business.address },
    ]);
  });

  test('a repeated bounce does not fail the retry', async () => {
    await receiveReport('failed', '552 5.2.2 Over quota');
    await business.api.retryItem({ id: (await waitForStatus('failed')).id });
    await waitForStatus('sent');

    await expect(receiveReport('failed', '552 5.2.2 Over quota')).rejects.toThrow('550');
  });
});

test('an email to an unknown address on this server bounces', async () => {
  await sendEmail(business, { to: 'nobody@inbox.test' });

  expect((await waitForStatus('failed')).failureReason).toContain('That address doesn’t exist.');
});
