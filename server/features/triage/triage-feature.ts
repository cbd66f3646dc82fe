import type { RouteInput } from '@inbox/core/contract/route';
import { triageRoutes, TYPING_LANE, typingRequestSchema } from '@inbox/core/contract/triage';
import type { Conversation } from '@inbox/core/models/conversation';
import * as v from 'valibot';
import type { ServerContext } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { createFieldError } from '../../platform/http/api-error';
import { bindRoutes } from '../../platform/http/bind-routes';
import { bindJob, enqueueJob } from '../../platform/jobs/jobs';
import { writeAsMember } from '../../platform/member-write';
import type { Lane } from '../../platform/socket/lane';
import { writeWorkspace, type WorkspaceWrite } from '../../platform/workspace-write';
import { getContact } from '../contacts/contact-store';
import { findRepeatedItem } from '../inbox/accept-send';
import { getConversation, saveConversation } from '../inbox/conversation-store';
import { insertItem } from '../inbox/item-store';
import { listMembers } from '../team/members';
import { sendAssignmentAlert } from './assignment-alert';
import { endSnoozes, endSnoozesJob } from './end-snoozes';

async function updateConversation(
  write: WorkspaceWrite,
  { id, ...changes }: RouteInput<typeof triageRoutes.updateConversation>,
): Promise<Conversation> {
  const { tx, workspace } = write;
  const conversation = await getConversation(write, id);
  if (changes.assigneeId) {
    const members = await listMembers(tx, workspace.id);
    if (!members.some((member) => member.id === changes.assigneeId && member.status === 'active')) {
      throw createFieldError('assigneeId', 'That person isn’t on your team.');
    }
  }
  if (changes.snoozedUntil) {
    const dueAt = changes.snoozedUntil;
    await enqueueJob(tx, endSnoozesJob, { workspaceId: workspace.id, dueAt }, { runAt: dueAt });
  }
  return saveConversation(write, {
    ...conversation,
    ...changes,
    // endSnoozes skips a blocked conversation, so its snooze would never end.
    ...(conversation.isBlocked && { snoozedUntil: null }),
  });
}

function relayTypingEvents(lane: Lane): void {
  lane.addListeners({
    onMessage({ device }, payload) {
      if (!v.is(typingRequestSchema, payload)) return;
      lane.sendToWorkspace(device.workspaceId, {
        conversationId: payload.conversationId,
        memberId: device.memberId,
      });
    },
  });
}

export function createTriageFeature(context: ServerContext): Feature {
  relayTypingEvents(context.getLane(TYPING_LANE));
  return {
    routes: bindRoutes(triageRoutes, {
      updateConversation: ({ input, actor }) =>
        writeAsMember(context, actor, async (write) => {
          const conversation = await updateConversation(write, input);
          if (input.assigneeId && input.assigneeId !== actor.memberId) {
            write.afterCommit(() => sendAssignmentAlert(context, conversation));
          }
          return conversation;
        }),
      addNote: ({ input: { id, conversationId, body }, actor }) =>
        writeAsMember(context, actor, async (write) => {
          const repeatedNote = await findRepeatedItem(write, { id, kind: 'note' });
          if (repeatedNote) return repeatedNote;
          const contact = await getContact(write.tx, actor.workspaceId, conversationId);
          // A note has no recipient and is never queued, so no code path can send it.
          return insertItem(write, contact, {
            id,
            kind: 'note',
            direction: 'out',
            status: 'received',
            fromAddr: '',
            toAddr: '',
            body,
            handledByMemberId: actor.memberId,
          });
        }),
    }),
    jobs: [
      bindJob(endSnoozesJob, ({ workspaceId, dueAt }) =>
        writeWorkspace(context, workspaceId, (write) => endSnoozes(write, dueAt)),
      ),
    ],
  };
}
