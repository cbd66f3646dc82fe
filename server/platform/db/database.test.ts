import { sql } from 'kysely';
import { createTestDatabase } from '../../../test/support/test-database';
import { createLogger } from '../logger';
import { connectDatabase, type Database, type DatabasePool } from './database';
import { defineBatchedInsert } from './define-batched-insert';
import { defineBatchedSelect } from './define-batched-select';
import { defineQuery } from './define-query';

let db: DatabasePool;
let dropDatabase: () => Promise<void>;

beforeAll(async () => {
  const { url, drop } = await createTestDatabase();
  dropDatabase = drop;
  const databaseUrl = new URL(url);
  databaseUrl.searchParams.set('options', '-c timezone=Asia/Kolkata -c datestyle=German');
  const settings = { databaseUrl: databaseUrl.href, databasePoolSize: 1 };
  db = await connectDatabase(settings, createLogger('silent'));
});

afterAll(async () => {
  await db.destroy();
  await dropDatabase();
});

beforeEach(() =>
  sql`drop table if exists samples; create table samples (sample_id integer unique)`.execute(db),
);

const insertSample = (tx: Database, id: number) =>
  sql`insert into samples (${sql.ref('sampleId')}) values (${id})`.execute(tx);

const listSamples = async (tx: Database = db) =>
  (await sql`select * from samples where sample_id > ${0}`.execute(tx)).rows;

test('converts identifiers to snake case and back', async () => {
  await insertSample(db, 1);

  expect(await listSamples()).toEqual([{ sampleId: 1 }]);
});

test.each(['2027-01-08T19:46:44.000Z', '2027-01-08T19:46:44.100Z', '1970-01-01T00:00:00.012Z'])(
  'reads the timestamp %s whatever the database’s time zone and date style',
  async (instant) => {
    const { rows } = await sql`select ${instant}::timestamptz as instant`.execute(db);

    expect(rows).toEqual([{ instant }]);
  },
);

describe('defineQuery', () => {
  function defineEchoQuery() {
    const buildQuery = jest.fn((tx: Database, { text }: { text: string }) =>
      tx.selectNoFrom(sql`array[${text}, ${'constant'}]`.as('texts')),
    );
    return { buildQuery, runQuery: defineQuery(buildQuery) };
  }

  test('binds the values of each call', async () => {
    const { runQuery } = defineEchoQuery();
    await runQuery(db, { text: 'a' });

    expect(await runQuery(db, { text: 'b' })).toEqual([{ texts: ['b', 'constant'] }]);
  });

  test('builds the query once', async () => {
    const { buildQuery, runQuery } = defineEchoQuery();
    await runQuery(db, { text: 'a' });
    await runQuery(db, { text: 'b' });

    expect(buildQuery).toHaveBeenCalledTimes(1);
  });
});

describe('defineBatchedSelect', () => {
  test('gives each concurrent call the rows of its own key', async () => {
    const selectParts = defineBatchedSelect({ text: 'text', separator: 'text' }, (tx, key) =>
      tx.selectFrom(sql`string_to_table(${key.text}, ${key.separator})`.as('part')).selectAll(),
    );

    const rowLists = await Promise.all([
      selectParts(db, { text: 'a,"b', separator: ',' }),
      selectParts(db, { text: '', separator: ',' }),
      selectParts(db, { text: 'a,"b', separator: ';' }),
    ]);

    expect(rowLists).toEqual([[{ part: 'a' }, { part: '"b' }], [], [{ part: 'a,"b' }]]);
  });

  test('runs concurrent calls in one statement', async () => {
    const selectStartTime = defineBatchedSelect({ text: 'text' }, (tx) =>
      tx.selectNoFrom(sql`statement_timestamp()::text`.as('startTime')),
    );

    const [firstRows, secondRows] = await Promise.all([
      selectStartTime(db, { text: 'a' }),
      selectStartTime(db, { text: 'b' }),
    ]);

    expect(secondRows).toEqual([firstRows[0]]);
  });
});

describe('defineBatchedInsert', () => {
  const insertSampleRow = defineBatchedInsert((tx, rows: { sampleId: number }[]) =>
    tx.withTables<{ samples: { sampleId: number } }>().insertInto('samples').values(rows),
  );

  test.each([1, 2, 40])('inserts the rows of %i concurrent calls', async (rowCount) => {
    const rows = Array.from({ length: rowCount }, (_, index) => ({ sampleId: index + 1 }));

    await Promise.all(rows.map((row) => insertSampleRow(db, row)));

    expect(await listSamples()).toEqual(rows);
  });

  test('inserts no row of a statement in which one is refused', async () => {
    const inserts = [1, 2, 2].map((sampleId) => insertSampleRow(db, { sampleId }));

    await expect(Promise.all(inserts)).rejects.toThrow('duplicate key');
    expect(await listSamples()).toEqual([]);
  });
});

describe('a pipelined transaction', () => {
  test('runs concurrent statements in the order of their calls', async () => {
    const [, samples] = await db.runPipelinedTransaction('write', (tx) =>
      Promise.all([insertSample(tx, 1), listSamples(tx), insertSample(tx, 2)]),
    );

    expect(samples).toEqual([{ sampleId: 1 }]);
  });

  test('rolls back every statement if one fails', async () => {
    const transaction = db.runPipelinedTransaction('write', (tx) =>
      Promise.all([insertSample(tx, 1), insertSample(tx, 1), insertSample(tx, 2)]),
    );

    await expect(transaction).rejects.toThrow('duplicate key');
    expect(await listSamples()).toEqual([]);
  });

  test('fails if its operation ignores a failed statement', async () => {
    const transaction = db.runPipelinedTransaction('write', (tx) =>
      Promise.allSettled([insertSample(tx, 1), insertSample(tx, 1)]),
    );

    await expect(transaction).rejects.toThrow('aborted the transaction');
  });

  test('refuses a statement after it has ended', async () => {
    const { endedTx } = await db.runPipelinedTransaction('write', async (tx) => ({ endedTx: tx }));

    await expect(insertSample(endedTx, 1)).rejects.toThrow('The transaction has ended');
  });
});

test('replaces a connection whose prepared statement a migration has outdated', async () => {
  await listSamples();
  await sql`alter table samples add column note text`.execute(db);
  await expect(listSamples()).rejects.toThrow('cached plan');

  expect(await listSamples()).toEqual([]);
});
