import type { callRoutes } from '@inbox/core/contract/calls';
import type { RouteInput, RouteOutput } from '@inbox/core/contract/route';
import { getBarredReason } from '@inbox/core/rules/phone-numbers';
import type { ServerContext } from '../../platform/context';
import { assertPlanNotCanceled, type MemberActor } from '../../platform/http/access';
import { createFieldError, createIdConflictError } from '../../platform/http/api-error';
import { writeAsMember } from '../../platform/member-write';
import { findOrCreateContact } from '../contacts/contact-store';
import { getBusinessNumber } from '../numbers/business-numbers';
import { isCallIdUsed, listLiveCalls } from './call-store';
import { applyCallEvent, startCall } from './call-transitions';
import { requestTicket } from './request-ticket';
import { declineRingingCalls } from './ringing-calls';

export async function placeCall(
  context: ServerContext,
  actor: MemberActor,
  { id, to }: RouteInput<typeof callRoutes.placeCall>,
): Promise<RouteOutput<typeof callRoutes.placeCall>> {
  const { workspaceId, memberId, deviceId } = actor;
  const barredReason = getBarredReason(to, context.settings.allowedCountries);
  if (barredReason) throw createFieldError('to', barredReason);

  const call = await writeAsMember(context, actor, async (write) => {
    assertPlanNotCanceled(write.workspace);
    const businessNumber = await getBusinessNumber(write.tx, workspaceId);
    if (to === businessNumber) throw createFieldError('to', 'That’s your own business number.');
    if (await isCallIdUsed(write.tx, id)) throw createIdConflictError();

    // A device holds one call, so an earlier one that it never reported as ended ends here.
    for (const liveCall of await listLiveCalls(write.tx, workspaceId)) {
      await applyCallEvent(context, write, liveCall, { type: 'hang_up', deviceId });
    }
    await declineRingingCalls(context, write, memberId);
    return startCall(context, write, {
      id,
      direction: 'out',
      state: 'dialing',
      businessNumber,
      contact: await findOrCreateContact(write, to),
      address: to,
      deviceId,
      memberId,
    });
  });

  const { ticket } = await requestTicket(context, call, () =>
    context.providers.telephony.placeCall({ callId: id, from: call.businessNumber, to }),
  );
  return { ticket, party: call.party };
}
