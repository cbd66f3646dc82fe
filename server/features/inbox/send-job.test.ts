import { sql } from 'kysely';
import { cutConnectionOnce } from '../../../test/support/cut-connection-once';
import { listSentEmails, sendEmail } from '../../../test/support/test-mail';
import { setUpTestServer } from '../../../test/support/test-server';
import { waitUntil } from '../../../test/support/wait-until';
import { enqueueJob } from '../../platform/jobs/jobs';
import { SEND_JOBS } from './send-queue';

const server = setUpTestServer({ SEND_RETRY_DELAY_MS: '600000' });

test('an email is sent once although the connection that records it is cut', async () => {
  const business = await server.createBusiness();
  const hasCutConnection = await cutConnectionOnce(
    server.context.db,
    "before update on items for each row when (new.status = 'sent')",
  );

  await sendEmail(business);

  await waitUntil(async () =>
    expect(await business.listNewestItems()).toMatchObject([{ status: 'sent' }]),
  );
  expect(await hasCutConnection()).toBe(true);
  expect(await listSentEmails(server, business.address)).toHaveLength(1);
});

test('a failed attempt that runs twice leaves one pending retry', async () => {
  const { db } = server.context;
  const { sendText, workspaceId } = await server.createBusiness();
  jest.spyOn(server.smsNetwork, 'sendSms').mockRejectedValue(new Error('Carrier unavailable'));
  const { id: itemId } = await sendText('On my way');

  await enqueueJob(db, SEND_JOBS.sms, { workspaceId, itemId, retryCount: 0 });

  const selectJobs = sql`
    select run_at > now() as is_pending from graphile_worker.jobs
    where task_identifier = ${SEND_JOBS.sms.name}`;
  await waitUntil(async () =>
    expect((await selectJobs.execute(db)).rows).toEqual([{ isPending: true }]),
  );
});
