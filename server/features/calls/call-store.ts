import type { Contact } from '@inbox/core/models/contact';
import { isDialable, formatPhoneNumber } from '@inbox/core/rules/phone-numbers';
import { getItemSnippet } from '@inbox/core/rules/snippets';
import type { Database } from '../../platform/db/database';
import { createIdConflictError, createNotFoundError } from '../../platform/http/api-error';
import type { WorkspaceWrite } from '../../platform/workspace-write';
import { findConversation } from '../inbox/conversation-store';
import { getNextOccurredAt, ITEM_COLUMNS } from '../inbox/item-store';
import type { Call } from './call-machine';

export type NewCall = Pick<Call, 'id' | 'direction' | 'state' | 'businessNumber'> &
  Partial<Pick<Call, 'ringingDevices' | 'deviceId' | 'memberId'>> & {
    contact: Contact;
    /** The one of the contact's phones that is on the call. */
    address: string;
  };

type CallValues = Omit<Call, 'party' | 'ringingDevices'> & {
  party: string;
  ringingDevices: string;
};

function toCallValues(call: Call): CallValues {
  return {
    ...call,
    party: JSON.stringify(call.party),
    ringingDevices: JSON.stringify(call.ringingDevices),
  };
}

/** Searches every workspace: provider events and jobs carry only the call's ID. */
export function findCall(db: Database, callId: string): Promise<Call | undefined> {
  return db.selectFrom('calls').selectAll().where('id', '=', callId).executeTakeFirst();
}

export async function getCall({ tx, workspace }: WorkspaceWrite, callId: string): Promise<Call> {
  const call = await findCall(tx, callId);
  if (call?.workspaceId !== workspace.id) throw createNotFoundError('call');
  return call;
}

export function listLiveCalls(db: Database, workspaceId: string): Promise<Call[]> {
  return db
    .selectFrom('calls')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('state', 'in', ['ringing', 'connecting', 'dialing', 'active', 'voicemail'])
    .orderBy('startedAt')
    .execute();
}

/** Items are checked too, because a call's item takes its ID and outlives its row. */
export async function isCallIdUsed(db: Database, callId: string): Promise<boolean> {
  const row = await db
    .selectFrom('calls')
    .select('id')
    .where('id', '=', callId)
    .unionAll(db.selectFrom('items').select('id').where('id', '=', callId))
    .executeTakeFirst();
  return row !== undefined;
}

async function findLastMessage(db: Database, conversationId: string): Promise<string | null> {
  const item = await db
    .selectFrom('items')
    .select(ITEM_COLUMNS)
    .where('conversationId', '=', conversationId)
    .where('direction', '=', 'in')
    .where('kind', '!=', 'call')
    .orderBy('occurredAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return item ? getItemSnippet(item) : null;
}

export async function insertCall(
  { tx, workspace, now }: WorkspaceWrite,
  { contact, address, ...fields }: NewCall,
): Promise<Call> {
  const conversation = await findConversation(tx, workspace.id, contact.id);
  const call: Call = {
    workspaceId: workspace.id,
    party: {
      conversationId: contact.id,
      address,
      name: contact.name ?? formatPhoneNumber(address),
      lastMessage: await findLastMessage(tx, contact.id),
      canReceiveTexts: isDialable(address) && !contact.optedOutPhones.includes(address),
    },
    startedAt: getNextOccurredAt(conversation, now),
    connectedAt: null,
    ringingDevices: [],
    isAcknowledgementOverdue: false,
    deviceId: null,
    memberId: null,
    hasDeclineText: false,
    endReason: null,
    ...fields,
  };
  await tx
    .insertInto('calls')
    .values(toCallValues(call))
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => createIdConflictError());
  return call;
}

export async function updateCall({ tx }: WorkspaceWrite, call: Call): Promise<void> {
  await tx.updateTable('calls').set(toCallValues(call)).where('id', '=', call.id).execute();
}

export async function deleteCall(db: Database, callId: string): Promise<void> {
  await db.deleteFrom('calls').where('id', '=', callId).execute();
}
