import { callAcknowledgementSchema, CALLS_LANE } from '@inbox/core/contract/calls';
import * as v from 'valibot';
import type { ServerContext } from '../../platform/context';
import type { LaneConnection } from '../../platform/socket/lane';
import { writeWorkspace } from '../../platform/workspace-write';
import { getNextCall, type CallMachineEvent } from './call-machine';
import { findCall, listLiveCalls } from './call-store';
import { dispatchCallEvent } from './call-transitions';
import { getCallUpdate } from './call-updates';
import { dropUnsubscribedDevices, listRingingCalls } from './ringing-calls';

/** Devices repeat their acknowledgement, and each reply repairs any update that was lost. */
async function acknowledgeCall(
  context: ServerContext,
  { device, send }: LaneConnection,
  callId: string,
): Promise<void> {
  const storedCall = await findCall(context.db, callId);
  if (storedCall?.workspaceId !== device.workspaceId) return;
  const event: CallMachineEvent = { type: 'acknowledge', deviceId: device.deviceId };
  const needsWrite = getNextCall(storedCall, event) !== storedCall;
  const call = needsWrite ? await dispatchCallEvent(context, storedCall, event) : storedCall;
  send(getCallUpdate(call, device.deviceId));
}

export function addSignallingListeners(context: ServerContext): void {
  context.getLane(CALLS_LANE).addListeners({
    async onConnect({ device, send }) {
      for (const call of await listLiveCalls(context.db, device.workspaceId)) {
        const update = getCallUpdate(call, device.deviceId);
        if (update.status !== 'ended') send(update);
      }
    },
    async onMessage(connection, payload) {
      const result = v.safeParse(callAcknowledgementSchema, payload);
      if (result.success) await acknowledgeCall(context, connection, result.output.callId);
    },
    // Signing out and removal both close the socket. A device that only lost its connection keeps
    // ringing, because it can reconnect and answer.
    async onDisconnect({ device: { workspaceId } }) {
      const ringingCalls = await listRingingCalls(context.db, workspaceId);
      if (ringingCalls.length === 0) return;
      await writeWorkspace(context, workspaceId, (write) =>
        dropUnsubscribedDevices(context, write),
      );
    },
  });
}
