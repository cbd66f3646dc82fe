import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@inbox/server/platform/time';
import { synthesizeSpeech } from '../carrier/audio/synthesize-speech';
import { createApiClient } from '../client/api-client';
import { sendMail } from '../client/send-mail';
import type { FullStack } from '../server/start-full-stack';
import type { DemoAccount } from './create-demo-account';
import type { DemoCustomer, DemoEvent } from './demo-history';

const JOB_DURATION_MS = 45 * MINUTE_MS;

/** Performs one event through the route, SMTP listener or carrier that a real one would use. */
export async function replayEvent(
  stack: FullStack,
  { number, address, ownerToken, teammateToken, teammateId }: DemoAccount,
  { id, phone = '', email = '' }: DemoCustomer & { id: string },
  event: DemoEvent,
): Promise<unknown> {
  const api = createApiClient(stack.origin, ownerToken);
  const teammateApi = createApiClient(stack.origin, teammateToken);
  const now = stack.server.context.clock.now();
  const inThreeDays = addMilliseconds(new Date(), 3 * DAY_MS).toISOString();

  switch (event.type) {
    case 'customer_text':
      return stack.smsNetwork.postInboundText({
        from: phone,
        to: number,
        body: event.body,
        received_at: now.toISOString(),
      });
    case 'customer_email':
      return sendMail(
        { host: new URL(stack.origin).hostname, port: stack.smtpPort },
        { from: email, to: address, subject: event.subject, text: event.body },
      );
    case 'missed_call':
      return stack.carrier.replayCall({ from: phone, to: number });
    case 'voicemail':
      return stack.carrier.replayCall({
        from: phone,
        to: number,
        voicemail: await synthesizeSpeech(event.body),
      });
    case 'owner_text':
      await api.markConversationRead({ id });
      return api.sendText({ id: randomUUID(), to: phone, body: event.body });
    case 'teammate_text':
      await teammateApi.markConversationRead({ id });
      return teammateApi.sendText({ id: randomUUID(), to: phone, body: event.body });
    case 'scheduled_text':
      return api.sendText({ id: randomUUID(), to: phone, body: event.body, sendAt: inThreeDays });
    case 'owner_email':
      return api.sendEmail({
        id: randomUUID(),
        to: email,
        subject: event.subject,
        body: event.body,
      });
    case 'teammate_note':
      return teammateApi.addNote({ id: randomUUID(), conversationId: id, body: event.body });
    case 'assign':
      return api.updateConversation({ id, assigneeId: teammateId });
    case 'done':
      return api.updateConversation({ id, unreadCount: 0, waitingSince: null });
    case 'snooze':
      return api.updateConversation({ id, unreadCount: 0, snoozedUntil: inThreeDays });
    case 'block':
      return api.setContactBlocked({ id, isBlocked: true });
    case 'start_job':
      return api.startBusyPeriod({ until: addMilliseconds(now, JOB_DURATION_MS).toISOString() });
  }
}
