import { randomUUID } from 'node:crypto';
import type { Database } from '@inbox/server/platform/db/database';
import { sql } from 'kysely';

/**
 * Cuts the connection of the first statement that fires `trigger`, which is the part of a CREATE
 * TRIGGER such as "before delete on items for each row". Returns a check of whether that happened.
 */
export async function cutConnectionOnce(db: Database, trigger: string) {
  const name = `cut_${randomUUID().slice(0, 8)}`;
  // Unlike a row, a sequence keeps its value when the transaction rolls back.
  const script = `
    create sequence ${name};
    create function ${name}() returns trigger language plpgsql as $$ begin
      if nextval('${name}') = 1 then perform pg_terminate_backend(pg_backend_pid()); end if;
      return coalesce(new, old);
    end $$;
    create trigger ${name} ${trigger} execute function ${name}()`;
  await sql.raw(script).execute(db);

  return async function hasCutConnection() {
    const { rows } = await sql.raw(`select from ${name} where is_called`).execute(db);
    return rows.length > 0;
  };
}
