import type { Database } from '@inbox/server/platform/db/database';
import { sql } from 'kysely';
import type { PopulatedBusiness } from './populated-business';

/** Returns, as text, every row of every table that refers to the business or to one of its rows. */
export async function listBusinessRows(db: Database, business: PopulatedBusiness) {
  const pattern = [business.workspaceId, business.userId, ...Object.values(business.ids)].join('|');
  const tables = (await db.introspection.getTables()).filter(({ schema }) => schema === 'public');
  const selections = tables.map(
    ({ name }) => sql`select record::text from ${sql.table(name)} as record`,
  );
  const { rows } = await sql`
    select record from (${sql.join(selections, sql` union all `)}) as records
    where record ~ ${pattern} order by record`.execute(db);
  return rows;
}
