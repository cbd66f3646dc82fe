import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { OnboardedBusiness } from '@inbox/dev/client/onboard-business';
import { findFreePort, LOOPBACK_HOST } from '@inbox/dev/server/ports';
import pg from 'pg';
import { holdLock } from '../support/hold-lock';
import { connectRecordingSocket, CUSTOMER_PHONE } from '../support/test-business';
import { CUSTOMER_EMAIL, receiveEmail } from '../support/test-mail';
import { waitUntil } from '../support/wait-until';
import { signInToWebAccount } from '../support/web-account-client';
import { createDeployment, type Deployment } from './create-deployment';
import type { ServerProcess } from './spawn-server';

let deployment: Deployment;
let database: pg.Client;
let business: OnboardedBusiness;

beforeAll(async () => {
  deployment = await createDeployment();
  database = new pg.Client(deployment.databaseUrl);
  await database.connect();
});
afterEach(() => {
  jest.restoreAllMocks();
});
afterAll(() => database.end());
afterAll(() => deployment.stop());

const receiveText = (body: string) =>
  deployment.smsNetwork.postInboundText({ from: CUSTOMER_PHONE, to: business.number, body });

const receiveEmailText = (text: string) => receiveEmail(deployment, { to: business.address, text });

const sendText = (body: string) =>
  business.api.sendText({ id: randomUUID(), to: CUSTOMER_PHONE, body });

const sendEmail = (body: string) =>
  business.api.sendEmail({ id: randomUUID(), to: CUSTOMER_EMAIL, subject: 'Your visit', body });

async function listSnippets(query?: string) {
  const { conversations } = await business.api.listConversations({ q: query });
  return conversations.map((conversation) => conversation.snippet);
}

describe('running server', () => {
  let serverProcess: ServerProcess;

  beforeAll(async () => {
    serverProcess = await deployment.startProcess();
  });
  beforeEach(async () => {
    business = await deployment.createBusiness();
  });
  afterAll(() => serverProcess.stop());

  test('reports its health', async () => {
    expect((await fetch(`${deployment.origin}/healthz`)).status).toBe(200);
  });

  test('receives a text', async () => {
    await receiveText('Is Tuesday OK?');

    expect(await listSnippets()).toEqual(['Is Tuesday OK?']);
  });

  test('sends a text', async () => {
    await sendText('Tuesday works');

    await waitUntil(() =>
      expect(deployment.smsNetwork.sentTexts.at(-1)).toMatchObject({
        from: business.number,
        body: 'Tuesday works',
      }),
    );
  });

  test('receives an email', async () => {
    await receiveEmailText('The boiler leaks');

    expect(await listSnippets()).toEqual([expect.stringContaining('The boiler leaks')]);
  });

  test('sends an email', async () => {
    await sendEmail('We can come at nine');

    await waitUntil(() =>
      expect(deployment.mailCatcher.messages.at(-1)?.raw).toContain('We can come at nine'),
    );
  });

  test('serves the web account', async () => {
    const client = await signInToWebAccount(deployment.origin, business);

    expect(await client.fetchHtml('/account')).toContain('Free trial');
  });

  test('logs only JSON', () => {
    const levels = serverProcess.stdoutLines.map((line) => JSON.parse(line).level);

    expect(levels).not.toContain(undefined);
    expect(serverProcess.stderrLines).toEqual([]);
  });

  test('logs no message text, customer address, password or token', async () => {
    const privateText = 'gatecode4417';
    await Promise.all(
      [receiveText, receiveEmailText, sendText, sendEmail].map((deliver) => deliver(privateText)),
    );
    await listSnippets(privateText);
    await waitUntil(() =>
      expect(deployment.mailCatcher.messages.at(-1)?.raw).toContain(privateText),
    );
    await fetch(`${deployment.origin}/reset-password?token=${business.token}`);
    await waitUntil(() => expect(serverProcess.stdoutLines.join()).toContain('/reset-password'));

    const log = serverProcess.stdoutLines.join('\n');
    const secrets = [
      privateText,
      CUSTOMER_PHONE,
      CUSTOMER_EMAIL,
      business.password,
      business.token,
    ];
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  });
});

describe('stopping', () => {
  test.each(['SIGTERM', 'SIGINT'] as const)(
    '%s exits with 0 although a socket is open',
    async (signal) => {
      const serverProcess = await deployment.startProcess();
      await connectRecordingSocket(deployment.origin, (await deployment.createBusiness()).token);

      expect(await serverProcess.stop(signal)).toBe(0);
    },
  );

  test('SIGTERM lets a send in progress finish', async () => {
    const serverProcess = await deployment.startProcess();
    business = await deployment.createBusiness();
    const carrier = jest.spyOn(deployment.smsNetwork, 'sendSms').mockImplementation(async () => {
      await waitUntil(() => expect(serverProcess.stdoutLines.join()).toContain('Server stopping'));
      return { outcome: 'accepted' };
    });
    const { conversationId } = await sendText('On my way');
    await waitUntil(() => expect(carrier).toHaveBeenCalled());
    await serverProcess.stop('SIGTERM');

    const restartedProcess = await deployment.startProcess();
    const { items } = await business.api.listItems({ id: conversationId });
    await restartedProcess.stop();
    expect(items).toMatchObject([{ status: 'sent' }]);
    expect(carrier).toHaveBeenCalledTimes(1);
  });

  test('an erasure interrupted by SIGKILL completes after a restart', async () => {
    const serverProcess = await deployment.startProcess();
    business = await deployment.createBusiness();
    const { workspaceId } = (await business.api.getAccount()).membership!;

    // The lock holds the erasure job halfway, after the items and before the files.
    const lock = await holdLock(deployment.databaseUrl, 'lock table files');
    await business.api.deleteAccount({ password: business.password });
    await lock.waitForWaiter();
    await serverProcess.stop('SIGKILL');
    await lock.commit();

    const restartedProcess = await deployment.startProcess();
    await waitUntil(async () => {
      const { rows } = await database.query('select from workspaces where id = $1', [workspaceId]);
      expect(rows).toEqual([]);
    });
    await restartedProcess.stop();
  });
});

describe('a start-up failure is one line', () => {
  async function expectFailureLine(overrides: Record<string, string>, expectedText: string) {
    const { exitCode, stderrLines } = deployment.spawnProcess(overrides);

    expect(await exitCode).toBe(1);
    expect(stderrLines).toEqual([expect.stringContaining(expectedText)]);
  }

  test.each([
    [{ DATABASE_URL: '' }, 'DATABASE_URL must be set'],
    [{ SECRET_KEY: '' }, 'SECRET_KEY must be set'],
    [{ PORT: 'eighty' }, 'PORT must be a whole number'],
    [{ PROVIDERS_MODULE: '' }, 'PROVIDERS_MODULE must be set'],
    [{ PROVIDERS_MODULE: 'missing.js' }, 'PROVIDERS_MODULE (missing.js) cannot be loaded'],
  ])('for %j', expectFailureLine);

  test('for an unreachable database', async () => {
    const address = `${LOOPBACK_HOST}:${await findFreePort()}/inbox`;

    await expectFailureLine(
      { DATABASE_URL: `postgres://inbox:secret@${address}` },
      `Cannot connect to PostgreSQL at ${address}`,
    );
  });

  test.each(['PORT', 'INBOUND_SMTP_PORT'])('for a %s that is in use', async (settingName) => {
    const { port } = new URL(deployment.mailCatcher.url);

    await expectFailureLine({ [settingName]: port }, `set ${settingName} to another port`);
  });

  test('for a providers module that lacks exports', async () => {
    const modulePath = join(deployment.build.outputDirectory, 'incomplete-providers.js');
    await writeFile(modulePath, "export { telephony, push } from './providers-module.js';");

    await expectFailureLine(
      { PROVIDERS_MODULE: modulePath },
      'exports no factory function for transcription, payments',
    );
  });
});
