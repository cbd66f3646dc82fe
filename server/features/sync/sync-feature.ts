import { syncRoutes } from '@inbox/core/contract/sync';
import type { ServerContext } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { bindRoutes } from '../../platform/http/bind-routes';
import { createChangeLoader } from './create-change-loader';

export function createSyncFeature({ db }: ServerContext): Feature {
  const loadChanges = createChangeLoader(db);
  return {
    routes: bindRoutes(syncRoutes, {
      getChanges: ({ input, actor }) => loadChanges(actor.workspaceId, input),
    }),
  };
}
