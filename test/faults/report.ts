import { inspect } from 'node:util';

const MAX_EXAMPLE_COUNT = 5;

export function assertEmpty(violations: unknown[]) {
  if (violations.length === 0) return;
  const examples = inspect(violations.slice(0, MAX_EXAMPLE_COUNT), { depth: 3 });
  throw new Error(`${violations.length} violations, such as ${examples}`);
}

export function createReport() {
  const counts = { passed: 0, failed: 0 };

  /** The check fails if `assertion` throws. */
  async function runCheck(title: string, assertion: () => unknown) {
    try {
      await assertion();
      counts.passed += 1;
      console.log(`PASS ${title}`);
    } catch (error) {
      counts.failed += 1;
      console.log(`FAIL ${title}\n${String(error)}`);
    }
  }

  return { counts, runCheck };
}

export type Report = ReturnType<typeof createReport>;
