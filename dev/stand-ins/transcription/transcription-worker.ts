import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { env as onnxEnvironment } from 'onnxruntime-web';
import { decodeWav } from './decode-wav';
import { loadSpeechRecognizer, type SpeechRecognizer } from './speech-recognizer';
import { findSpeechSegments } from './speech-segments';
import { FRAME_LENGTH, loadVoiceDetector, type VoiceDetector } from './voice-detector';
import type { TranscriptionRequest, TranscriptionResponse } from './worker-messages';

const DEFAULT_MODEL_DIRECTORY = fileURLToPath(
  new URL('./model/tiny/quantized', import.meta.resolve('@moonshine-ai/moonshine-js')),
);

onnxEnvironment.wasm.numThreads = 1;
onnxEnvironment.logLevel = 'error';

process.on('disconnect', () => process.exit());
// A response fails with EPIPE if the parent died before "disconnect" was delivered.
process.on('error', () => process.exit());

const modelDirectory = process.argv[2] ?? DEFAULT_MODEL_DIRECTORY;
let detectVoice: VoiceDetector | undefined;
let recognizeSpeech: SpeechRecognizer | undefined;

async function transcribeWav(wav: Uint8Array): Promise<string> {
  // Loaded within a request, so that the parent receives the error if a model file is missing.
  recognizeSpeech ??= await loadSpeechRecognizer(modelDirectory);
  detectVoice ??= await loadVoiceDetector();

  const samples = decodeWav(wav);
  const texts: string[] = [];
  for (const { start, end } of findSpeechSegments(await detectVoice(samples))) {
    texts.push(await recognizeSpeech(samples.slice(start * FRAME_LENGTH, end * FRAME_LENGTH)));
    // Inference only awaits microtasks, which would keep "disconnect" from being delivered.
    await yieldToEventLoop();
  }
  return texts.filter(Boolean).join(' ');
}

async function handleRequest({ requestId, wav }: TranscriptionRequest): Promise<void> {
  const response: TranscriptionResponse = await transcribeWav(wav).then(
    (text) => ({ requestId, text }),
    (error: unknown) => ({ requestId, errorMessage: String(error) }),
  );
  process.send?.(response);
}

// An inference session runs one input at a time.
let lastRequest = Promise.resolve();
process.on('message', (request: TranscriptionRequest) => {
  lastRequest = lastRequest.then(() => handleRequest(request));
});
