import { signatureRoutes } from '@inbox/core/contract/signature';
import type { ServerContext } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { bindRoutes } from '../../platform/http/bind-routes';
import { writeAsMember } from '../../platform/member-write';
import { prepareLogo } from './prepare-logo';
import { updateSignature } from './signatures';

export function createSignatureFeature(context: ServerContext): Feature {
  return {
    routes: bindRoutes(signatureRoutes, {
      async updateSignature({ input: { logoUploadId, ...content }, actor }) {
        const logo =
          typeof logoUploadId === 'string'
            ? await prepareLogo(context.db, actor.workspaceId, logoUploadId)
            : logoUploadId;
        return writeAsMember(context, actor, (write) =>
          updateSignature(write, { ...content, logo }),
        );
      },
    }),
  };
}
