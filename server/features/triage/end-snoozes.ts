import * as v from 'valibot';
import { defineJob } from '../../platform/jobs/jobs';
import type { WorkspaceWrite } from '../../platform/workspace-write';
import { FILTER_PREDICATES } from '../inbox/filter-predicates';

// Keyed by workspace and time, not by conversation, so that it still applies after a merge.
export const endSnoozesJob = defineJob({
  name: 'end-snoozes',
  pool: 'deadlines',
  payloadSchema: v.object({ workspaceId: v.string(), dueAt: v.string() }),
});

export async function endSnoozes(
  { tx, workspace, sequence }: WorkspaceWrite,
  dueAt: string,
): Promise<void> {
  // The conversation returns unread and at the top, where the reminder will be seen.
  await tx
    .updateTable('conversations')
    .set((eb) => ({
      sequence,
      snoozedUntil: null,
      unreadSequence: sequence,
      unreadCount: eb.fn('greatest', ['unreadCount', eb.lit(1)]),
      lastActivityAt: eb.fn('greatest', ['lastActivityAt', 'snoozedUntil']),
    }))
    .where('workspaceId', '=', workspace.id)
    .where(FILTER_PREDICATES.snoozed)
    .where('snoozedUntil', '<=', dueAt)
    .execute();
}
