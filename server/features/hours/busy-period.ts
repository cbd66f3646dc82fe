import type { WaitingCustomer } from '@inbox/core/contract/hours';
import { PAGE_SIZE } from '@inbox/core/limits';
import type { BusinessHours } from '@inbox/core/models/business-hours';
import { getBusyUntil } from '@inbox/core/rules/busy-period';
import type { Database } from '../../platform/db/database';
import { createFieldError } from '../../platform/http/api-error';
import { DAY_MS } from '../../platform/time';
import type { WorkspaceWrite } from '../../platform/workspace-write';
import { getBusinessHours, updateBusinessHours } from './business-hours';

export async function startBusyPeriod(
  write: WorkspaceWrite,
  until: string,
): Promise<BusinessHours> {
  const durationMs = Date.parse(until) - write.now.getTime();
  // Callers are told only a time of day, which would be ambiguous beyond 24 hours.
  if (durationMs <= 0 || durationMs > DAY_MS) {
    throw createFieldError('until', 'Choose a time in the next 24 hours.');
  }
  const hours = await getBusinessHours(write.tx, write.workspace.id);
  const busySince = getBusyUntil(hours, write.now) ? hours.busySince : write.now.toISOString();
  return updateBusinessHours(write, { busySince, busyUntil: until });
}

export async function endBusyPeriod(write: WorkspaceWrite): Promise<BusinessHours> {
  const hours = await getBusinessHours(write.tx, write.workspace.id);
  if (!getBusyUntil(hours, write.now)) return hours;
  return updateBusinessHours(write, { busyUntil: write.now.toISOString() });
}

export async function dismissWaitingCustomers(write: WorkspaceWrite): Promise<BusinessHours> {
  const hours = await getBusinessHours(write.tx, write.workspace.id);
  if (getBusyUntil(hours, write.now)) return hours;
  return updateBusinessHours(write, { busySince: null, busyUntil: null });
}

/** Returns those who have waited longest. Any others remain under the "needs_reply" filter. */
export async function listWaitingCustomers(
  db: Database,
  workspaceId: string,
): Promise<WaitingCustomer[]> {
  const { busySince, busyUntil } = await getBusinessHours(db, workspaceId);
  if (busySince === null || busyUntil === null) return [];
  const newestItems = db
    .selectFrom('items')
    .distinctOn('conversationId')
    .select(['conversationId', 'fromAddr', 'kind', 'occurredAt'])
    .where('workspaceId', '=', workspaceId)
    .where((eb) => eb.between('occurredAt', busySince, busyUntil))
    .where('direction', '=', 'in')
    .where('kind', '!=', 'email')
    .orderBy('conversationId')
    .orderBy('occurredAt', 'desc');
  return db
    .selectFrom(newestItems.as('newestItems'))
    .innerJoin('conversations', 'conversations.id', 'conversationId')
    .innerJoin('contacts', 'contacts.id', 'conversations.contactId')
    .select(['conversationId', 'name', 'fromAddr as phone', 'kind', 'occurredAt'])
    .where('waitingSince', '<=', busyUntil)
    .where('isBlocked', '=', false)
    .orderBy('waitingSince')
    .limit(PAGE_SIZE)
    .execute();
}
