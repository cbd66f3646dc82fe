import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import tokenizer from 'llama-tokenizer-js';
import { InferenceSession, Tensor } from 'onnxruntime-web';
import { SAMPLE_RATE } from './model-input';
import { getOutput } from './model-output';

const START_TOKEN = 1;
const END_TOKEN = 2;
const CACHE_INPUT_PREFIX = 'past_key_values';

// Bounds a decoder that repeats itself. A spoken phone number takes one token per digit.
const MAX_TOKENS_PER_SECOND = 10;

/** Returns the words in one segment of speech shorter than 30 seconds. */
export type SpeechRecognizer = (samples: Float32Array) => Promise<string>;

type AttentionCache = Record<string, Tensor>;

/** The cache's shape is read from the model, because it differs between Moonshine's sizes. */
function createEmptyCache(decoder: InferenceSession): AttentionCache {
  const cache: AttentionCache = {};
  for (const input of decoder.inputMetadata) {
    if (!input.isTensor || !input.name.startsWith(CACHE_INPUT_PREFIX)) continue;
    const [, headCount, , headSize] = input.shape;
    cache[input.name] = new Tensor('float32', [], [0, Number(headCount), 1, Number(headSize)]);
  }
  return cache;
}

function findMostLikelyToken(logits: Float32Array): number {
  return logits.indexOf(logits.reduce((highest, logit) => Math.max(highest, logit)));
}

async function decodeGreedily(
  decoder: InferenceSession,
  encoderStates: Tensor,
  maxTokenCount: number,
): Promise<number[]> {
  const cache = createEmptyCache(decoder);
  const tokens = [START_TOKEN];
  while (tokens.length <= maxTokenCount) {
    const isFirstStep = tokens.length === 1;
    const outputs = await decoder.run({
      ...cache,
      input_ids: new Tensor('int64', tokens.slice(-1), [1, 1]),
      encoder_hidden_states: encoderStates,
      use_cache_branch: new Tensor('bool', [!isFirstStep]),
    });
    const token = findMostLikelyToken(getOutput(outputs, 'logits').data as Float32Array);
    if (token === END_TOKEN) break;
    tokens.push(token);
    // Only the first step computes the keys and values of the encoder's states.
    for (const name of Object.keys(cache)) {
      if (isFirstStep || name.includes('.decoder.')) {
        cache[name] = getOutput(outputs, name.replace(CACHE_INPUT_PREFIX, 'present'));
      }
    }
  }
  return tokens;
}

/** Loads the Moonshine model in `modelDirectory`. */
export async function loadSpeechRecognizer(modelDirectory: string): Promise<SpeechRecognizer> {
  async function loadSession(fileName: string): Promise<InferenceSession> {
    return InferenceSession.create(await readFile(join(modelDirectory, fileName)));
  }
  const encoder = await loadSession('encoder_model.onnx');
  const decoder = await loadSession('decoder_model_merged.onnx');

  return async (samples) => {
    const outputs = await encoder.run({ input_values: new Tensor(samples, [1, samples.length]) });
    const encoderStates = getOutput(outputs, 'last_hidden_state');
    const maxTokenCount = (samples.length / SAMPLE_RATE) * MAX_TOKENS_PER_SECOND;
    return tokenizer.decode(await decodeGreedily(decoder, encoderStates, maxTokenCount)).trim();
  };
}
