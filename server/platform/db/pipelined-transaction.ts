import type { Connection, StatementResult } from './connection';
import type { Database } from './database';
import { createQueryBuilder } from './query-builder';

const BEGIN_STATEMENTS = {
  write: 'begin',
  /** Every statement sees the database as it was at the first. */
  snapshot: 'begin isolation level repeatable read read only',
};

/**
 * Runs `operation` in a transaction whose statements are sent without waiting for the replies to
 * earlier ones, so `Promise.all` over several costs one round trip. They still run in the order in
 * which they were sent. Kysely's own transactions send one statement at a time.
 */
export type RunPipelinedTransaction = <Result>(
  mode: keyof typeof BEGIN_STATEMENTS,
  operation: (tx: Database) => Promise<Result>,
) => Promise<Result>;

async function runOperation<Result>(
  connection: Connection,
  beginStatement: string,
  operation: (tx: Database) => Promise<Result>,
): Promise<Result> {
  let hasEnded = false;
  // When one branch of a Promise.all fails, the others continue, and must send nothing more.
  function query(text: string, values?: unknown[]): Promise<StatementResult> {
    if (hasEnded) throw new Error('The transaction has ended');
    return connection.query(text, values);
  }
  const tx = createQueryBuilder({
    connect: () => Promise.resolve({ query, release: () => undefined }),
    end: () => Promise.resolve(),
  });
  try {
    const [, result] = await Promise.all([connection.query(beginStatement), operation(tx)]);
    return result;
  } finally {
    hasEnded = true;
  }
}

export function createTransactionRunner(
  acquireConnection: () => Promise<Connection>,
): RunPipelinedTransaction {
  return async (mode, operation) => {
    const connection = await acquireConnection();
    try {
      const result = await runOperation(connection, BEGIN_STATEMENTS[mode], operation);
      const { command } = await connection.query('commit');
      if (command !== 'COMMIT') throw new Error('A failed statement aborted the transaction');
      connection.release();
      return result;
    } catch (error) {
      const [rollback] = await Promise.allSettled([connection.query('rollback')]);
      connection.release(rollback.status === 'rejected');
      throw error;
    }
  };
}
