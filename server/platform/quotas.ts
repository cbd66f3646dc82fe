import { sql } from 'kysely';
import type { Database } from './db/database';
import { addMilliseconds } from './time';

/** A fixed-window counter in PostgreSQL, so that it holds across server processes. */
export interface Quota {
  key: string;
  limit: number;
  windowMs: number;
}

/** Counts one use, and returns false if that use exceeds `quota.limit`. */
export async function consumeQuota(db: Database, quota: Quota, now: Date): Promise<boolean> {
  const isExpired = sql`quotas.expires_at <= ${now}`;
  const { usedCount } = await db
    .insertInto('quotas')
    .values({ key: quota.key, usedCount: 1, expiresAt: addMilliseconds(now, quota.windowMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        usedCount: sql`case when ${isExpired} then 1 else quotas.used_count + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else quotas.expires_at end`,
      }),
    )
    .returning('usedCount')
    .executeTakeFirstOrThrow();
  return usedCount <= quota.limit;
}

export async function refundQuota(db: Database, quota: Quota): Promise<void> {
  await db
    .updateTable('quotas')
    .set((eb) => ({ usedCount: eb('usedCount', '-', 1) }))
    .where('key', '=', quota.key)
    .execute();
}

export async function resetQuota(db: Database, quota: Quota): Promise<void> {
  await db.deleteFrom('quotas').where('key', '=', quota.key).execute();
}

export async function deleteExpiredQuotas(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('quotas').where('expiresAt', '<', now.toISOString()).execute();
}
