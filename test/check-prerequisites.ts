// Runs before `npm test`, so that a missing prerequisite is one line instead of a failure per test.
import { StartupError } from '@inbox/server/platform/startup-error';
import { findChromium } from './browser/launch-chromium';
import { createTestDatabase } from './support/test-database';

async function checkPrerequisites() {
  findChromium();
  const database = await createTestDatabase();
  await database.drop();
}

checkPrerequisites().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
});
