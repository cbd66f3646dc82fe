import type { CallControl } from '@inbox/server/providers/call-control';
import type { ProviderContext } from '@inbox/server/providers/provider-context';
import * as v from 'valibot';
import { createControlClient } from './control/control-client';
import { joinRequestSchema, type JoinResponse } from './signalling';

/** One server's client of the carrier. It also relays WebRTC signalling from the app's lane. */
export function createCarrierCallControl(
  controlUrl: string,
  { lane, logger }: ProviderContext,
): CallControl & { close: () => void } {
  const { sendCommand, subscribe, close } = createControlClient(controlUrl);

  lane.addListeners({
    async onMessage(connection, payload) {
      if (!v.is(joinRequestSchema, payload)) return;
      const { requestId, ticket, offer } = payload;
      const answer = await sendCommand({ name: 'join', ticket, offer });
      connection.send({ requestId, answer } satisfies JoinResponse);
    },
  });

  return {
    onCallEvent(handler) {
      subscribe(async (event) => {
        try {
          await handler(event);
          return true;
        } catch (error) {
          logger.error({ err: error, callId: event.callId }, `Call event "${event.type}" failed`);
          return false;
        }
      });
    },
    async placeCall({ callId, from, to }) {
      const ticket = await sendCommand({ name: 'place_call', callId, from, to });
      return { ticket: v.parse(v.string(), ticket) };
    },
    async admit({ callId }) {
      const ticket = await sendCommand({ name: 'admit', callId });
      return ticket === null ? null : { ticket };
    },
    async sendToVoicemail({ callId, greeting, maxDurationSec }) {
      await sendCommand({ name: 'send_to_voicemail', callId, greeting, maxDurationSec });
    },
    async hangUp({ callId }) {
      await sendCommand({ name: 'hang_up', callId });
    },
    close,
  };
}
