import { randomBytes, randomUUID } from 'node:crypto';
import { CALLS_LANE } from '@inbox/core/contract/calls';
import { TYPING_LANE } from '@inbox/core/contract/triage';
import { startSoftphone } from '@inbox/dev/carrier/softphone/start-softphone';
import { spawnCarrier, type CarrierProcess } from '@inbox/dev/carrier/spawn-carrier';
import type { OnboardedBusiness } from '@inbox/dev/client/onboard-business';
import { createDeployment, type Deployment } from '../production/create-deployment';
import { holdLock } from '../support/hold-lock';
import { connectSmtpClient, type SmtpClient } from '../support/smtp-client';
import { connectRecordingSocket, CUSTOMER_PHONE } from '../support/test-business';
import { createSolidPng } from '../support/test-images';
import { CUSTOMER_EMAIL, sendEmail } from '../support/test-mail';
import { waitUntil } from '../support/wait-until';

// The limits are literals here, so that a change to LIMITS fails a test.
const KB = 1024;
const MB = 1024 * KB;
const DAILY_SEND_LIMIT = 3;
const SMTP_CONNECTION_LIMIT = 8;

let deployment: Deployment;
let carrier: CarrierProcess;
let business: OnboardedBusiness;
let smtpClients: SmtpClient[];

beforeAll(async () => {
  [deployment, carrier] = await Promise.all([createDeployment(), spawnCarrier()]);
  await deployment.startProcess({
    NODE_OPTIONS: '--max-old-space-size=512',
    CARRIER_CONTROL_URL: carrier.controlUrl,
    DAILY_TEXT_LIMIT: String(DAILY_SEND_LIMIT),
    DAILY_EMAIL_LIMIT: String(DAILY_SEND_LIMIT),
    SMTP_CONNECTIONS_PER_CLIENT: String(SMTP_CONNECTION_LIMIT),
  });
});

beforeEach(async () => {
  business = await deployment.createBusiness();
  smtpClients = [];
});

afterEach(() => Promise.all(smtpClients.map((client) => client.sendCommands('QUIT'))));
afterAll(() => deployment.stop());
afterAll(() => carrier.stop());

const createRefusal = (status: number, limit: string) => ({
  status,
  message: expect.stringContaining(limit),
});

async function uploadFiles(sizes: number[]) {
  const uploads = sizes.map((size) =>
    business.api.uploadFile({ name: 'plan.bin', content: Buffer.alloc(size, 'x') }),
  );
  return (await Promise.all(uploads)).map(({ id }) => id);
}

const sendText = (attachmentIds: string[] = []) =>
  business.api.sendText({ id: randomUUID(), to: CUSTOMER_PHONE, body: 'Hello', attachmentIds });

describe('a JSON body', () => {
  const postContact = (size: number) =>
    business.api.fetchPath('/v1/contacts', {
      method: 'POST',
      body: JSON.stringify({ phones: [CUSTOMER_PHONE] }).padEnd(size),
    });

  test('of 1 MB is accepted', async () => {
    expect((await postContact(MB)).status).toBe(200);
  });

  test.each([MB + 1, 40 * MB])('of %i bytes is refused', async (size) => {
    const response = await postContact(size);

    expect({ status: response.status, ...(await response.json()) }).toMatchObject(
      createRefusal(413, '1 MB'),
    );
  });
});

describe('a socket message', () => {
  async function sendTypingEvent(paddingLength: number) {
    const socket = await connectRecordingSocket(deployment.origin, business.token);
    socket.sendOnLane(TYPING_LANE, {
      conversationId: randomUUID(),
      padding: 'x'.repeat(paddingLength),
    });
    return socket;
  }

  test('just under 64 KB is relayed', async () => {
    const socket = await sendTypingEvent(64 * KB - 200);

    await waitUntil(() => expect(socket.listLanePayloads(TYPING_LANE)).toHaveLength(1));
  });

  test('over 64 KB closes the socket with 1009, Message Too Big', async () => {
    expect(await (await sendTypingEvent(64 * KB)).closed).toBe(1009);
  });
});

describe('an email’s attachments', () => {
  test('of 25 MB are sent', async () => {
    await sendEmail(business, { attachmentIds: await uploadFiles([25 * MB]) });

    await waitUntil(
      () => expect(deployment.mailCatcher.messages.at(-1)?.raw.length).toBeGreaterThan(25 * MB),
      50_000,
    );
  });

  test('over 25 MB in total are refused', async () => {
    const attachmentIds = await uploadFiles([13 * MB, 12 * MB + 1]);

    await expect(sendEmail(business, { attachmentIds })).rejects.toMatchObject(
      createRefusal(413, '25 MB'),
    );
  });

  test('over 25 MB in one file are refused at upload', async () => {
    await expect(uploadFiles([25 * MB + 1])).rejects.toMatchObject(createRefusal(413, '25 MB'));
  });

  test('over 25 MB in one file are refused without a Content-Length too', async () => {
    const body = new Blob([Buffer.alloc(25 * MB + 1)]).stream();
    const request = { method: 'PUT', body, duplex: 'half' };

    expect((await business.api.fetchPath(`/v1/files/${randomUUID()}`, request)).status).toBe(413);
  });
});

describe('a text’s attachments', () => {
  test('of 10 files and 5 MB are sent', async () => {
    await sendText(await uploadFiles(Array(10).fill(MB / 2)));

    await waitUntil(() => expect(deployment.smsNetwork.sentTexts.at(-1)?.media.length).toBe(10));
  });

  test.each([
    ['10 files', Array(11).fill(1), 400],
    ['5 MB', [5 * MB + 1], 413],
  ])('over %s are refused', async (limit, sizes, status) => {
    await expect(sendText(await uploadFiles(sizes))).rejects.toMatchObject(
      createRefusal(status, limit),
    );
  });
});

describe('an image, whatever its name,', () => {
  const uploadImage = async (height: number) =>
    business.api.uploadFile({ name: 'notes.txt', content: await createSolidPng(10_000, height) });

  test('of 50 megapixels is accepted', async () => {
    expect(await uploadImage(5000)).toMatchObject({
      contentType: 'image/png',
      image: { height: 5000 },
    });
  });

  test('over 50 megapixels is refused', async () => {
    await expect(uploadImage(5001)).rejects.toMatchObject(createRefusal(400, '50 megapixels'));
  });
});

test.each([
  ['texts', () => sendText()],
  ['emails', () => sendEmail(business)],
])(
  'of simultaneous %s, only the one past the daily limit is refused',
  async (noun, sendMessage) => {
    const results = await Promise.allSettled(
      Array.from({ length: DAILY_SEND_LIMIT + 1 }, sendMessage),
    );

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: createRefusal(429, `${DAILY_SEND_LIMIT} ${noun} a day`) },
    ]);
  },
);

describe('inbound mail', () => {
  async function openTransaction() {
    const client = await connectSmtpClient(deployment.smtpPort);
    smtpClients.push(client);
    await client.sendCommands(`MAIL FROM:<${CUSTOMER_EMAIL}>`, `RCPT TO:<${business.address}>`);
    return client;
  }

  /** Sends a message of `size` bytes, and returns a function that ends it and reads the reply. */
  async function sendMessageData(size: number) {
    const client = await openTransaction();
    const headers = 'Content-Type: application/pdf\r\nContent-Transfer-Encoding: base64\r\n\r\n';
    const data = Buffer.alloc(size - '\r\n'.length, `${randomBytes(57).toString('base64')}\r\n`);
    data.write(headers);
    await client.sendCommands('DATA');
    await new Promise((resolve) => client.socket.write(data, resolve));
    return () => client.sendCommands('\r\n.');
  }

  /** Returns a function that calls the business and resolves once its device rings. */
  async function prepareCall() {
    const socket = await connectRecordingSocket(deployment.origin, business.token);
    const phone = await startSoftphone({ sipPort: carrier.sipPort, number: CUSTOMER_PHONE });
    return async () => {
      await phone.dial(business.number);
      await waitUntil(() =>
        expect(socket.listLanePayloads(CALLS_LANE)[0]).toMatchObject({ status: 'ringing' }),
      ).finally(phone.stop);
    };
  }

  test('of 35 MB is stored, from two senders at once', async () => {
    const endFunctions = await Promise.all([sendMessageData(35 * MB), sendMessageData(35 * MB)]);

    await Promise.all(endFunctions.map((endMessage) => endMessage()));

    const { items } = await business.api.getChanges();
    expect(items.map(({ attachments }) => Math.floor(attachments[0]!.size / MB))).toEqual([25, 25]);
  });

  test('over 35 MB is refused', async () => {
    const endMessage = await sendMessageData(35 * MB + 1);

    expect(await endMessage()).toMatch(/^552 .*35 MB/);
  });

  test('takes 100 recipients and defers the next', async () => {
    const client = await openTransaction();
    const commands = Array.from(
      { length: 100 },
      (_, index) => `RCPT TO:<${business.address.replace('@', `+${index}@`)}>`,
    );

    expect(await client.sendCommands(...commands.slice(1))).toMatch(/^250 /);
    expect(await client.sendCommands(commands[0]!)).toMatch(/^452 .*recipients/i);
  });

  test('refuses a client’s connection past its limit', async () => {
    for (let count = 0; count < SMTP_CONNECTION_LIMIT; count++) await waitUntil(openTransaction);

    await expect(openTransaction()).rejects.toThrow(
      `421 More than ${SMTP_CONNECTION_LIMIT} connections`,
    );
  });

  test('of 30 MB does not delay a call while it is parsed', async () => {
    const ringBusiness = await prepareCall();
    const endMessage = await sendMessageData(30 * MB);
    const events: string[] = [];

    await Promise.all([
      endMessage().then((reply) => events.push(reply.slice(0, 3))),
      ringBusiness().then(() => events.push('ring')),
    ]);

    expect(events).toEqual(['ring', '250']);
  });

  test('does not delay a call while its files are written', async () => {
    const ringBusiness = await prepareCall();
    const endMessage = await sendMessageData(MB);
    const lock = await holdLock(deployment.databaseUrl, 'lock table files');
    const reply = endMessage();
    await lock.waitForWaiter();

    await ringBusiness().finally(lock.commit);

    expect(await reply).toMatch(/^250 /);
  });
});
