import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { Transcription } from '@inbox/server/providers/transcription';
import type { TranscriptionRequest, TranscriptionResponse } from './worker-messages';

const WORKER_PATH = fileURLToPath(new URL('./transcription-worker.ts', import.meta.url));

export interface LocalTranscriptionOptions {
  /** Holds a Moonshine model's encoder_model.onnx and decoder_model_merged.onnx. */
  modelDirectory?: string;
}

interface PendingRequest {
  resolve: (result: { text: string }) => void;
  reject: (error: Error) => void;
}

/** Transcribes WAV audio in a child process, which starts when needed and again after a crash. */
export function createLocalTranscription({
  modelDirectory,
}: LocalTranscriptionOptions = {}): Required<Transcription> {
  const pendingRequests = new Map<number, PendingRequest>();
  let nextRequestId = 0;
  let worker: ChildProcess | undefined;

  function settleRequest(response: TranscriptionResponse): void {
    const request = pendingRequests.get(response.requestId);
    pendingRequests.delete(response.requestId);
    if ('text' in response) request?.resolve({ text: response.text });
    else request?.reject(new Error(response.errorMessage));
  }

  function rejectPendingRequests(error: Error): void {
    for (const request of pendingRequests.values()) request.reject(error);
    pendingRequests.clear();
  }

  function startWorker(): ChildProcess {
    return fork(WORKER_PATH, modelDirectory ? [modelDirectory] : [], {
      execArgv: ['--import', 'tsx'],
      serialization: 'advanced',
    })
      .on('message', settleRequest)
      .on('error', rejectPendingRequests)
      .on('exit', (exitCode, signal) => {
        worker = undefined;
        rejectPendingRequests(
          new Error(`The transcription process exited with ${signal ?? String(exitCode)}`),
        );
      });
  }

  return {
    transcribe: ({ content }) =>
      new Promise((resolve, reject) => {
        const request: TranscriptionRequest = { requestId: nextRequestId++, wav: content };
        pendingRequests.set(request.requestId, { resolve, reject });
        worker ??= startWorker();
        worker.send(request);
      }),
    warmUp() {
      worker ??= startWorker();
    },
    async close() {
      if (worker?.kill()) await once(worker, 'exit');
    },
  };
}
