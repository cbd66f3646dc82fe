import { teamRoutes } from '@inbox/core/contract/team';
import type { ServerContext } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { bindRoutes } from '../../platform/http/bind-routes';
import { bindJob } from '../../platform/jobs/jobs';
import { writeAsMember } from '../../platform/member-write';
import { acceptInvite, joinTeam } from './accept-invite';
import { verifyInviteCode } from './invite-codes';
import { registerInvitePage } from './invite-page';
import { inviteTeammate, resendInvite } from './invite-teammate';
import { listMembers, updateMember } from './members';
import { removeMember } from './remove-members';
import { sendInvite, sendInviteJob } from './send-invite';

export function createTeamFeature(context: ServerContext): Feature {
  return {
    routes: bindRoutes(teamRoutes, {
      async listMembers({ actor }) {
        return { members: await listMembers(context.db, actor.workspaceId) };
      },
      inviteTeammate: ({ input, actor }) =>
        writeAsMember(context, actor, (write) => inviteTeammate(write, input.email)),
      resendInvite: ({ input, actor }) =>
        writeAsMember(context, actor, (write) => resendInvite(write, input.id)),
      async removeMember({ input, actor }) {
        await writeAsMember(context, actor, (write) => removeMember(context, write, input.id));
        return {};
      },
      updateDisplayName: ({ input, actor }) =>
        writeAsMember(context, actor, (write) => updateMember(write, actor.memberId, input)),
      async lookUpInvite({ input, clientIp }) {
        const { memberId, workspaceId, ...invite } = await verifyInviteCode(
          context,
          input.code,
          clientIp,
        );
        return invite;
      },
      joinTeam: (request) => joinTeam(context, request),
      acceptInvite: (request) => acceptInvite(context, request),
    }),
    jobs: [bindJob(sendInviteJob, ({ memberId }) => sendInvite(context, memberId))],
    registerHttp: (scope) => registerInvitePage(scope, context),
  };
}
