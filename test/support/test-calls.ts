import { randomUUID } from 'node:crypto';
import { CALLS_LANE, type CallUpdate } from '@inbox/core/contract/calls';
import {
  acknowledgeTimeoutJob,
  stateTimeoutJob,
} from '@inbox/server/features/calls/call-deadlines';
import { findRingingDevice } from '@inbox/server/features/calls/call-machine';
import { findCall } from '@inbox/server/features/calls/call-store';
import type { CallEndReason } from '@inbox/server/providers/call-control';
import { sql } from 'kysely';
import { CUSTOMER_PHONE, type TestBusiness } from './test-business';
import type { TestServer } from './test-server';
import { waitUntil } from './wait-until';

/** Plays the telephony provider's side of one call. */
export function createTestCall({ callControl, context: { db } }: TestServer, callId: string) {
  /** Moves the pending job to now, and waits until it has run. */
  async function expireTimeout(job: { name: string }) {
    const { rows } = await sql<{ id: number }>`
      select id from graphile_worker.reschedule_jobs(
        array(select id from graphile_worker.jobs where key = ${`${job.name}:${callId}`}),
        run_at => now()
      )`.execute(db);
    const selectJob = sql`select id from graphile_worker.jobs where id = ${rows[0]!.id}`;
    await waitUntil(async () => expect((await selectJob.execute(db)).rows).toEqual([]));
  }

  return {
    id: callId,
    getState: async () => (await findCall(db, callId))?.state,
    connect: () => callControl.emitEvent({ type: 'answered', callId }),
    end: (reason: CallEndReason = 'remote_hung_up') =>
      callControl.emitEvent({ type: 'ended', callId, reason }),
    leaveVoicemail: (words: string, durationSec = 10) =>
      callControl.emitEvent({
        type: 'ended',
        callId,
        reason: 'remote_hung_up',
        recording: { content: Buffer.from(words), contentType: 'audio/wav', durationSec },
      }),
    expireStateTimeout: () => expireTimeout(stateTimeoutJob),
    expireAcknowledgeTimeout: () => expireTimeout(acknowledgeTimeoutJob),
    waitForCommand: (name: string) =>
      waitUntil(() => {
        const command = callControl.listCommands(callId).find((other) => other.name === name);
        if (!command) throw new Error(`The server has not sent ${name}`);
        return command;
      }),
  };
}

export async function receiveCall(
  server: TestServer,
  business: TestBusiness,
  { from = CUSTOMER_PHONE, callId = randomUUID() }: { from?: string; callId?: string } = {},
) {
  await server.callControl.emitEvent({ type: 'incoming', callId, from, to: business.number });
  return createTestCall(server, callId);
}

/** Opens a member's socket, as the app does. */
export async function connectCallDevice(member: Pick<TestBusiness, 'connectSocket'>) {
  const socket = await member.connectSocket();
  const listUpdates = (call: { id: string }) =>
    (socket.listLanePayloads(CALLS_LANE) as CallUpdate[]).filter(
      (update) => update.callId === call.id,
    );
  const waitForStatus = (call: { id: string }, status: CallUpdate['status']) =>
    waitUntil(() => {
      const update = listUpdates(call).findLast((other) => other.status === status);
      if (!update) throw new Error(`The device has received no "${status}" update`);
      return update;
    });

  return {
    listUpdates,
    waitForStatus,
    close: socket.close,
    sendAcknowledgement: (call: { id: string }) =>
      socket.sendOnLane(CALLS_LANE, { type: 'acknowledge', callId: call.id }),
  };
}

/** Connects the member's device, and waits until the server has stored its acknowledgement. */
export async function acknowledgeRing(
  server: TestServer,
  member: Pick<TestBusiness, 'connectSocket' | 'deviceId'>,
  call: { id: string },
) {
  const device = await connectCallDevice(member);
  device.sendAcknowledgement(call);
  await waitUntil(async () => {
    const row = await findCall(server.context.db, call.id);
    expect(findRingingDevice(row!, member.deviceId)?.hasAcknowledged).toBe(true);
  });
  return device;
}
