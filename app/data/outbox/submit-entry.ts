import type { Item } from '@inbox/core/models/item';
import { api, UNTRACKED } from '../api/api';
import type { AppStore } from '../create-store';
import { resolveContactId } from '../replica/replica-state';
import type { OutboxEntry } from './outbox-slice';

const { addNote, sendEmail, sendText } = api.endpoints;

/** Makes the request that creates the entry's item. Its attachments must be uploaded already. */
export function submitEntry(store: AppStore, { id, message }: OutboxEntry): Promise<Item> {
  if (message.kind === 'note') {
    const conversationId = resolveContactId(store.getState().replica, message.conversationId);
    const note = { id, conversationId, body: message.body };
    return store.dispatch(addNote.initiate(note, UNTRACKED)).unwrap();
  }
  const { kind, attachments = [], ...fields } = message;
  const input = { id, ...fields, attachmentIds: attachments.map((attachment) => attachment.id) };
  return kind === 'sms'
    ? store.dispatch(sendText.initiate(input, UNTRACKED)).unwrap()
    : store.dispatch(sendEmail.initiate(input, UNTRACKED)).unwrap();
}
