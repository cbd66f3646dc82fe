import type { ServerContext } from '../../platform/context';
import type { MemberActor } from '../../platform/http/access';
import { ApiError } from '../../platform/http/api-error';
import { writeAsMember } from '../../platform/member-write';
import type { CallTicket } from '../../providers/call-control';
import { listMembers } from '../team/members';
import { isClaimed } from './call-machine';
import { getCall } from './call-store';
import { applyCallEvent } from './call-transitions';
import { requestTicket } from './request-ticket';
import { declineRingingCalls } from './ringing-calls';

function createCallEndedError(): ApiError {
  return new ApiError(409, { code: 'call_ended', message: 'That call is no longer ringing.' });
}

/** The workspace lock orders simultaneous answers, and every one but the first gets a 409. */
export async function answerCall(
  context: ServerContext,
  actor: MemberActor,
  callId: string,
): Promise<CallTicket> {
  const { workspaceId, memberId, deviceId } = actor;
  const call = await writeAsMember(context, actor, async (write) => {
    const previous = await getCall(write, callId);
    const next = await applyCallEvent(context, write, previous, { type: 'answer', deviceId });
    if (!isClaimed(next)) throw createCallEndedError();
    if (next.deviceId !== deviceId) {
      const members = await listMembers(write.tx, workspaceId);
      const name = members.find((member) => member.id === next.memberId)?.displayName;
      const message = `Answered by ${name ?? 'a teammate'}`;
      throw new ApiError(409, { code: 'answered_elsewhere', message });
    }
    await declineRingingCalls(context, write, memberId);
    return next;
  });

  const { telephony } = context.providers;
  const ticket = await requestTicket(context, call, () => telephony.admit({ callId }));
  if (!ticket) throw createCallEndedError();
  return ticket;
}
