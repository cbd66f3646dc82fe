import { accountDeletionRoutes } from '@inbox/core/contract/account-deletion';
import type { ServerContext } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { bindRoutes } from '../../platform/http/bind-routes';
import { bindJob } from '../../platform/jobs/jobs';
import { deleteAccount } from './delete-account';
import { eraseWorkspace, eraseWorkspaceJob } from './erase-workspace';

export function createAccountDeletionFeature(context: ServerContext): Feature {
  return {
    routes: bindRoutes(accountDeletionRoutes, {
      async deleteAccount({ input: { password }, actor: { userId, membership }, clientIp }) {
        await deleteAccount(context, { userId, membership, password, clientIp });
        return {};
      },
    }),
    jobs: [
      bindJob(eraseWorkspaceJob, ({ workspaceId }) => eraseWorkspace(context.db, workspaceId)),
    ],
  };
}
