import type { ServerContext } from './context';
import { createUnauthorizedError, type Membership } from './http/access';
import { writeWorkspace, type WorkspaceWrite } from './workspace-write';

export type ActingMember = Pick<Membership, 'workspaceId' | 'memberId'>;

/** `writeWorkspace` for a request. Throws a 401 ApiError if its member was removed meanwhile. */
export function writeAsMember<Result>(
  context: ServerContext,
  { workspaceId, memberId }: ActingMember,
  operation: (write: WorkspaceWrite) => Promise<Result>,
): Promise<Result> {
  return writeWorkspace(context, workspaceId, async (write) => {
    await write.tx
      .selectFrom('members')
      .select('id')
      .where('id', '=', memberId)
      .where('status', '=', 'active')
      .executeTakeFirstOrThrow(() => createUnauthorizedError());
    return operation(write);
  });
}
