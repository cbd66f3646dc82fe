import type { callRoutes } from '@inbox/core/contract/calls';
import type { RouteInput } from '@inbox/core/contract/route';
import type { ServerContext } from '../../platform/context';
import type { MemberActor } from '../../platform/http/access';
import { createFieldError } from '../../platform/http/api-error';
import { writeAsMember } from '../../platform/member-write';
import { queueText } from '../texts/send-text';
import { getCall } from './call-store';
import { applyCallEvent } from './call-transitions';
import { dropUnsubscribedDevices } from './ringing-calls';

export async function declineCall(
  context: ServerContext,
  actor: MemberActor,
  { id, text }: RouteInput<typeof callRoutes.declineCall>,
): Promise<void> {
  const { memberId } = actor;
  const hasText = text !== undefined;
  const { party } = await writeAsMember(context, actor, async (write) => {
    await dropUnsubscribedDevices(context, write);
    const call = await getCall(write, id);
    return applyCallEvent(context, write, call, { type: 'decline', memberId, hasText });
  });
  if (!hasText) return;

  // After the decline, so that a refused text does not leave the caller ringing.
  if (!party.canReceiveTexts) throw createFieldError('text', 'This caller can’t be texted.');
  await queueText(context, actor, { ...text, to: party.address, attachmentIds: [] });
}
