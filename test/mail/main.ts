// Sends each message of a directory through the real SMTP listener, and compares the resulting
// item with the directory's expected.json. Replies go only to the local mail catcher.
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import * as v from 'valibot';
import { createTestDatabase } from '../support/test-database';
import { closeAllWeek, receiveEmail } from '../support/test-mail';
import { startTestServer, type TestServer } from '../support/test-server';
import { compareMailCase, mailCaseSchema, type MailResult } from './compare-mail-case';

async function readMessage(path: string) {
  const bytes = await readFile(path);
  // An mbox separator line is not part of the message.
  const hasMboxLine = /^From +[^\s:]/.test(bytes.toString('latin1', 0, 80));
  return hasMboxLine ? bytes.subarray(bytes.indexOf('\n') + 1) : bytes;
}

/** Delivers to a new, closed business, which auto-replies unless the message is automatic. */
async function deliverMessage(server: TestServer, raw: Buffer): Promise<MailResult> {
  const business = await server.createBusiness();
  await closeAllWeek(business);
  await receiveEmail(server, {
    raw,
    envelope: { from: 'sender@example.com', to: business.address },
  });
  const items = await business.listNewestItems();
  const item = items.find(({ direction }) => direction === 'in')!;
  const { html } = await business.api.getEmailHtml({ id: item.id });
  return { item, html, hasAutoReply: items.some(({ autoReply }) => autoReply) };
}

async function runCases(server: TestServer, directory: string) {
  const expectedJson = await readFile(join(directory, 'expected.json'), 'utf8');
  const mailCases = v.parse(v.array(mailCaseSchema), JSON.parse(expectedJson));
  let failedCount = 0;
  for (const mailCase of mailCases) {
    const differences = await readMessage(join(directory, mailCase.file))
      .then((raw) => deliverMessage(server, raw))
      .then((result) => compareMailCase(mailCase, result))
      .catch((error: unknown) => [String(error)]);
    console.log(`${differences.length === 0 ? 'PASS' : 'FAIL'} ${mailCase.file}`);
    for (const difference of differences) console.log(`  ${difference}`);
    if (differences.length > 0) failedCount += 1;
  }
  return { passedCount: mailCases.length - failedCount, failedCount };
}

async function main() {
  // npm runs scripts in the project's root, and keeps the caller's directory in INIT_CWD.
  const directory = resolve(process.env.INIT_CWD ?? '', process.argv[2] ?? '');
  if (!existsSync(join(directory, 'expected.json'))) {
    console.error(`${directory} has no expected.json. Usage: npm run test:mail -- DIRECTORY`);
    process.exitCode = 2;
    return;
  }
  const database = await createTestDatabase();
  try {
    const server = await startTestServer(database.url);
    const { passedCount, failedCount } = await runCases(server, directory).finally(server.stop);
    console.log(`${passedCount} passed, ${failedCount} failed`);
    process.exitCode = failedCount === 0 ? 0 : 1;
  } finally {
    await database.drop();
  }
}

void main();
