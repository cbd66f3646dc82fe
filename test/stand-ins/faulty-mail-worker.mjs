// A worker module whose task misbehaves as its input says.
import { setTimeout as sleep } from 'node:timers/promises';

export async function sanitizeEmailHtml({ html }) {
  while (html === 'block') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 10);
  if (html === 'exit') process.exit(1);
  if (html === 'wait') await sleep(500);
  return { html };
}
