import { getFileId } from '@inbox/core/models/file-urls';
import { toStorableText } from '@inbox/core/rules/storable-text';
import * as v from 'valibot';
import type { ServerContext } from '../../platform/context';
import { findFiles, readFile } from '../../platform/files/file-store';
import { createNotFoundError } from '../../platform/http/api-error';
import { bindJob, defineJob, enqueueJob, type BoundJob } from '../../platform/jobs/jobs';
import { addMilliseconds, awaitWithTimeout } from '../../platform/time';
import { writeWorkspace, type WorkspaceWrite } from '../../platform/workspace-write';
import type { Settings } from '../../settings';
import { suggestSamePerson } from '../contact-merge/suggest-same-person';
import { getItem, updateItem } from '../inbox/item-store';

const MAX_RETRY_COUNT = 2;

const voicemailReferenceSchema = v.object({ workspaceId: v.string(), itemId: v.string() });

type VoicemailReference = v.InferOutput<typeof voicemailReferenceSchema>;

const transcribeJob = defineJob({
  name: 'transcribe-voicemail',
  pool: 'background',
  payloadSchema: v.object({ ...voicemailReferenceSchema.entries, retryCount: v.number() }),
});

const transcriptTimeoutJob = defineJob({
  name: 'transcript-timeout',
  pool: 'deadlines',
  payloadSchema: voicemailReferenceSchema,
});

export async function queueTranscription(
  { tx, workspace }: WorkspaceWrite,
  settings: Settings,
  itemId: string,
): Promise<void> {
  const voicemail = { workspaceId: workspace.id, itemId };
  await enqueueJob(tx, transcribeJob, { ...voicemail, retryCount: 0 });
  const runAt = addMilliseconds(new Date(), settings.transcriptTimeoutMs);
  await enqueueJob(tx, transcriptTimeoutJob, voicemail, { runAt });
}

/** Settles a pending transcript. A null `transcript` marks it as failed. */
function settleTranscript(
  context: ServerContext,
  { workspaceId, itemId }: VoicemailReference,
  transcript: string | null,
): Promise<void> {
  return writeWorkspace(context, workspaceId, async (write) => {
    const item = await getItem(write.tx, workspaceId, itemId);
    if (item.transcriptStatus !== 'pending') return;
    const transcriptStatus = transcript === null ? 'failed' : 'done';
    const { conversationId } = await updateItem(write, item, { transcript, transcriptStatus });
    if (transcript) await suggestSamePerson(write, { conversationId, text: transcript });
  });
}

/** Returns null if the provider fails or times out. */
async function requestTranscript(
  { db, providers, settings, logger }: ServerContext,
  workspaceId: string,
  fileId: string,
): Promise<string | null> {
  const [file] = await findFiles(db, workspaceId, [fileId]);
  if (!file) throw createNotFoundError('recording');
  const audio = { content: await readFile(db, fileId), contentType: file.contentType };
  try {
    const transcription = providers.transcription.transcribe(audio);
    const { text } = await awaitWithTimeout(transcription, settings.transcriptTimeoutMs);
    return toStorableText(text).trim();
  } catch (error) {
    logger.warn({ err: error, fileId }, 'Transcription failed');
    return null;
  }
}

export function bindTranscriptionJobs(context: ServerContext): BoundJob[] {
  const { db, settings } = context;
  return [
    bindJob(transcribeJob, async ({ retryCount, ...voicemail }) => {
      const { workspaceId, itemId } = voicemail;
      const { transcriptStatus, recordingUrl } = await getItem(db, workspaceId, itemId);
      if (transcriptStatus !== 'pending' || !recordingUrl) return;
      const transcript = await requestTranscript(context, workspaceId, getFileId(recordingUrl));
      if (transcript === null && retryCount < MAX_RETRY_COUNT) {
        const runAt = addMilliseconds(new Date(), settings.sendRetryDelayMs);
        await enqueueJob(
          db,
          transcribeJob,
          { ...voicemail, retryCount: retryCount + 1 },
          { runAt },
        );
      } else {
        await settleTranscript(context, voicemail, transcript);
      }
    }),
    bindJob(transcriptTimeoutJob, (voicemail) => settleTranscript(context, voicemail, null)),
  ];
}
