import { pathToFileURL } from 'node:url';
import { createLogger } from '../../platform/logger';
import { createMailWorkers, type MailWorkers } from './mail-workers';

const TIMEOUT_MS = 3000;

let workers: MailWorkers;

beforeEach(() => {
  const mailParserWorkerUrl = pathToFileURL('test/stand-ins/faulty-mail-worker.mjs');
  workers = createMailWorkers({ mailParserWorkerUrl, logger: createLogger('silent') }, TIMEOUT_MS);
});

afterEach(() => workers.close());

/** Starts one task for each behavior, and returns their outcomes in the order of completion. */
async function runTasks(runTask: MailWorkers['runSharedTask'], behaviors: string[]) {
  const options = { inlineImages: new Map(), allowsRemoteImages: false, foldsQuote: false };
  const outcomes: string[] = [];
  await Promise.all(
    behaviors.map((html) =>
      runTask('sanitizeEmailHtml', { ...options, html }).then(
        () => outcomes.push(`${html} succeeded`),
        () => outcomes.push(`${html} failed`),
      ),
    ),
  );
  return outcomes;
}

test('shared tasks that wait do not delay the next', async () => {
  await runTasks(workers.runSharedTask, ['return', 'return']);

  const outcomes = await runTasks(workers.runSharedTask, ['wait', 'wait', 'return']);

  expect(outcomes[0]).toBe('return succeeded');
});

test.each(['block', 'exit'])('a shared task survives others that %s its thread', async (fault) => {
  const outcomes = await runTasks(workers.runSharedTask, [fault, fault, 'wait']);

  expect(outcomes.sort()).toEqual([`${fault} failed`, `${fault} failed`, 'wait succeeded']);
});

test('waiting for a thread does not count toward an exclusive task’s timeout', async () => {
  const outcomes = await runTasks(workers.runExclusiveTask, ['block', 'block', 'wait']);

  expect(outcomes).toEqual(['block failed', 'block failed', 'wait succeeded']);
});
