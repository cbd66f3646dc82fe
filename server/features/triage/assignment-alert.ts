import type { Alert } from '@inbox/core/models/alert';
import type { Conversation } from '@inbox/core/models/conversation';
import { getContactName } from '@inbox/core/rules/contact-names';
import type { ServerContext } from '../../platform/context';
import { getContact } from '../contacts/contact-store';
import { ALERT_TOPICS } from '../inbox/inbound-items';
import { listSubscribedDevices, sendAlertToDevices } from '../notifications/send-alert';

/** Alerts the conversation's assignee, under the notification toggle of its last item's channel. */
export async function sendAssignmentAlert(
  context: ServerContext,
  { id, workspaceId, assigneeId, lastItemKind, snippet }: Conversation,
): Promise<void> {
  const contact = await getContact(context.db, workspaceId, id);
  const alert: Alert = {
    topic: lastItemKind === 'note' ? 'sms' : ALERT_TOPICS[lastItemKind],
    priority: 'normal',
    title: `Assigned to you: ${getContactName(contact)}`,
    body: snippet,
    conversationId: id,
  };
  const devices = await listSubscribedDevices(context.db, workspaceId, alert.topic);
  const assigneeDevices = devices.filter((device) => device.memberId === assigneeId);
  sendAlertToDevices(context, assigneeDevices, alert);
}
