import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { env as onnxEnvironment } from 'onnxruntime-web';
import { decodeModelInput, SAMPLE_RATE } from './model-input';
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

interface Models {
  detectVoice: VoiceDetector;
  recognizeSpeech: SpeechRecognizer;
}

async function loadModels(modelDirectory: string): Promise<Models> {
  const recognizeSpeech = await loadSpeechRecognizer(modelDirectory);
  // The first inference is slow, because V8 optimizes WebAssembly only once it has run.
  await recognizeSpeech(new Float32Array(SAMPLE_RATE));
  return { recognizeSpeech, detectVoice: await loadVoiceDetector() };
}

const models = loadModels(process.argv[2] ?? DEFAULT_MODEL_DIRECTORY);
// A failed load is reported in the response to each request.
models.catch(() => undefined);

async function transcribeWav(wav: Uint8Array): Promise<string> {
  const { detectVoice, recognizeSpeech } = await models;
  const samples = decodeModelInput(wav);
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
