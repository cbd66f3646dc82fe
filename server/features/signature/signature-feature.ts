import { signatureRoutes } from '@inbox/core/contract/signature';
import type { ServerContext } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { bindRoutes } from '../../platform/http/bind-routes';
import { writeWorkspace } from '../../platform/workspace-write';
import { prepareLogo } from './prepare-logo';
import { updateSignature } from './signatures';

export function createSignatureFeature(context: ServerContext): Feature {
  return {
    routes: bindRoutes(signatureRoutes, {
      async updateSignature({ input: { logoUploadId, ...content }, actor: { workspaceId } }) {
        const logo =
          typeof logoUploadId === 'string'
            ? await prepareLogo(context.db, workspaceId, logoUploadId)
            : logoUploadId;
        return writeWorkspace(context, workspaceId, (write) =>
          updateSignature(write, { ...content, logo }),
        );
      },
    }),
  };
}
