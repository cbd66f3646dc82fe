import type { ServerContext } from '../../platform/context';
import type { CallEvent } from '../../providers/call-control';
import { findCall } from './call-store';
import { dispatchCallEvent } from './call-transitions';
import { receiveCall } from './receive-call';
import { saveVoicemail } from './save-voicemail';

/** Resolves after the commit. A redelivered event changes nothing. */
export async function handleProviderEvent(context: ServerContext, event: CallEvent): Promise<void> {
  if (event.type === 'incoming') return receiveCall(context, event);

  // A refused call has no row.
  const call = await findCall(context.db, event.callId);
  if (!call) return;
  if (event.type === 'answered') {
    const connectedAt = context.clock.now().toISOString();
    await dispatchCallEvent(context, call, { type: 'provider_connected', connectedAt });
    return;
  }
  // Saved first, so that the alert sent at the end announces a voicemail and not a missed call.
  if (event.recording) await saveVoicemail(context, call, event.recording);
  await dispatchCallEvent(context, call, { type: 'provider_ended', reason: event.reason });
}
