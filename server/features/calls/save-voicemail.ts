import type { Item } from '@inbox/core/models/item';
import { fileTypeFromBuffer } from 'file-type';
import type { ServerContext } from '../../platform/context';
import { storeFile } from '../../platform/files/file-store';
import { writeWorkspace, type WorkspaceWrite } from '../../platform/workspace-write';
import type { VoicemailRecording } from '../../providers/call-control';
import { getConversation, saveConversation } from '../inbox/conversation-store';
import { applyNewItem } from '../inbox/conversation-summary';
import { updateItem } from '../inbox/item-store';
import { findOrInsertCallItem } from './call-items';
import type { Call } from './call-machine';
import { queueTranscription } from './transcription-jobs';

const MIN_RECORDING_DURATION_SEC = 2;

/**
 * The missed call may have been read or replied to while the caller was speaking. The voicemail
 * takes its place in the unread count, so it is unread either way and never counts twice.
 */
async function markVoicemailUnread(write: WorkspaceWrite, voicemail: Item): Promise<void> {
  const conversation = await getConversation(write, voicemail.conversationId);
  const unreadCount = Math.max(0, conversation.unreadCount - 1);
  await saveConversation(write, applyNewItem({ ...conversation, unreadCount }, voicemail));
}

/** Turns the call's item into a voicemail, unless `recording` is too short. Idempotent. */
export async function saveVoicemail(
  context: ServerContext,
  call: Call,
  { content, contentType, durationSec }: VoicemailRecording,
): Promise<void> {
  if (durationSec < MIN_RECORDING_DURATION_SEC) return;
  const fileType = await fileTypeFromBuffer(content);
  const file = { name: `voicemail.${fileType?.ext ?? 'bin'}`, contentType, content, image: null };

  await writeWorkspace(context, call.workspaceId, async (write) => {
    const item = await findOrInsertCallItem(write, call);
    if (item.kind === 'voicemail') return;
    const { url } = await storeFile(write.tx, call.workspaceId, file);
    const voicemail = await updateItem(write, item, {
      kind: 'voicemail',
      durationSec: Math.round(durationSec),
      recordingUrl: url,
      transcriptStatus: 'pending',
    });
    await markVoicemailUnread(write, voicemail);
    await queueTranscription(write, context.settings, voicemail.id);
  });
}
