import type { ServerContext } from '../../platform/context';
import { ApiError } from '../../platform/http/api-error';
import { awaitWithTimeout } from '../../platform/time';
import type { Call } from './call-machine';
import { dispatchCallEvent } from './call-transitions';
import { PROVIDER_TIMEOUT_MS } from './provider-commands';

/** If the provider fails, `call` times out at once: an inbound caller then gets voicemail. */
export async function requestTicket<Ticket>(
  context: ServerContext,
  call: Call,
  sendRequest: () => Promise<Ticket>,
): Promise<Ticket> {
  try {
    return await awaitWithTimeout(sendRequest(), PROVIDER_TIMEOUT_MS);
  } catch (error) {
    context.logger.warn({ err: error, callId: call.id }, 'The telephony provider issued no ticket');
    await dispatchCallEvent(context, call, { type: 'state_timeout', state: call.state });
    throw new ApiError(424, {
      code: 'call_failed',
      message: 'The call couldn’t be connected. Try again in a moment.',
    });
  }
}
