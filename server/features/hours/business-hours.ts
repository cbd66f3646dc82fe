import type { BusinessHours } from '@inbox/core/models/business-hours';
import type { Database, Row } from '../../platform/db/database';
import { defineBatchedSelect } from '../../platform/db/define-batched-select';
import { markBusinessChanged, type WorkspaceWrite } from '../../platform/workspace-write';

export async function insertDefaultHours(
  tx: Database,
  { id, name }: Row<'workspaces'>,
): Promise<void> {
  const openAllDay = { open: true, start: '00:00', end: '00:00' };
  // The texts use ASCII apostrophes: a typographic one would switch them from GSM-7 to UCS-2.
  await tx
    .insertInto('businessHours')
    .values({
      workspaceId: id,
      days: JSON.stringify(Array.from({ length: 7 }, () => openAllDay)),
      holidays: [],
      afterHoursSms: `Thanks for texting ${name}. We're closed right now and will reply as soon as we open.`,
      afterHoursEmail: `Thanks for writing to ${name}. We're closed right now and will reply as soon as we open.`,
      greeting: `You've reached ${name}. Please leave a message and we'll call you back.`,
      ringOutsideHours: false,
      missedCallTextEnabled: false,
      missedCallText: `Sorry we missed your call. This is ${name}. Text us what you need and we'll get right back to you.`,
      textBackOfferDismissed: false,
      urgentEnabled: false,
    })
    .execute();
}

const selectBusinessHours = defineBatchedSelect({ workspaceId: 'uuid' }, (db, { workspaceId }) =>
  db.selectFrom('businessHours').selectAll().where('workspaceId', '=', workspaceId),
);

export async function getBusinessHours(db: Database, workspaceId: string): Promise<BusinessHours> {
  const [hours] = await selectBusinessHours(db, { workspaceId });
  if (!hours) throw new Error(`Workspace ${workspaceId} has no business_hours row`);
  return hours;
}

export async function updateBusinessHours(
  write: WorkspaceWrite,
  { days, ...changes }: Partial<Omit<BusinessHours, 'workspaceId'>>,
): Promise<BusinessHours> {
  await markBusinessChanged(write);
  return write.tx
    .updateTable('businessHours')
    .set({
      ...changes,
      days: days && JSON.stringify(days),
      // An owner who has turned the text on, and later off, is not offered it again.
      ...(changes.missedCallTextEnabled && { textBackOfferDismissed: true }),
    })
    .where('workspaceId', '=', write.workspace.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
