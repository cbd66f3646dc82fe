import { createFakeCallControl } from '../../test/stand-ins/fake-call-control';
import { createFakeTranscription } from '../../test/stand-ins/fake-transcription';
import { createLocalPush } from '../stand-ins/local-push';
import { startStack, type Stack, type StackOptions } from './start-stack';

export type FullStack = Stack;

/** Starts everything that `npm run dev:server` runs. The browser tests use it too. */
export function startFullStack(options: StackOptions): Promise<FullStack> {
  return startStack(options, {
    push: createLocalPush,
    callControl: createFakeCallControl,
    transcription: createFakeTranscription,
  });
}
