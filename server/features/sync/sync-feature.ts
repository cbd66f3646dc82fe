import { syncRoutes } from '@inbox/core/contract/sync';
import type { ServerContext } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { bindRoutes } from '../../platform/http/bind-routes';
import { loadChanges } from './load-changes';

export function createSyncFeature({ db }: ServerContext): Feature {
  return {
    routes: bindRoutes(syncRoutes, {
      getChanges: ({ input, actor }) => loadChanges(db, actor.workspaceId, input),
    }),
  };
}
