import type { numberRoutes } from '@inbox/core/contract/numbers';
import type { RouteInput, RouteOutput } from '@inbox/core/contract/route';
import { sql, type Expression } from 'kysely';
import type { ServerContext } from '../../platform/context';
import { createFieldError } from '../../platform/http/api-error';

type SearchRoute = typeof numberRoutes.listAvailableNumbers;

const MAX_RESULT_COUNT = 10;
const MAX_SUGGESTION_COUNT = 6;

/** True for numbers never taken, and for those whose reservation or rest period has ended. */
export function isAvailableAt(now: Date): Expression<boolean> {
  return sql`(status = 'available' or (status in ('reserved', 'released') and held_until <= ${now}))`;
}

/** Adds the carrier's offers to the inventory, and returns those that `userId` could reserve. */
async function findAvailableNumbers(
  { db, clock, providers }: ServerContext,
  userId: string,
  query: RouteInput<SearchRoute>,
): Promise<RouteOutput<SearchRoute>['numbers']> {
  // Sorted, so that concurrent inserts take their row locks in the same order.
  const offeredNumbers = (await providers.telephony.search(query)).toSorted();
  if (offeredNumbers.length === 0) return [];
  await db
    .insertInto('phoneNumbers')
    .values(offeredNumbers.map((e164) => ({ e164, type: query.type, status: 'available' })))
    .onConflict((conflict) => conflict.column('e164').doNothing())
    .execute();
  return db
    .selectFrom('phoneNumbers')
    .select(['e164', 'type'])
    .where('e164', 'in', offeredNumbers)
    .where((eb) => eb.or([isAvailableAt(clock.now()), eb('reservedByUserId', '=', userId)]))
    .orderBy('e164')
    .execute();
}

export async function searchNumbers(
  context: ServerContext,
  userId: string,
  query: RouteInput<SearchRoute>,
): Promise<RouteOutput<SearchRoute>> {
  if (query.type === 'local' && !query.areaCode) {
    throw createFieldError('areaCode', 'Enter a three-digit area code, like 415.');
  }
  const numbers = await findAvailableNumbers(
    context,
    userId,
    query.type === 'local' ? query : { type: query.type },
  );
  if (numbers.length > 0 || query.type === 'toll_free') {
    return { numbers: numbers.slice(0, MAX_RESULT_COUNT), suggestedAreaCodes: [] };
  }
  const alternatives = await findAvailableNumbers(context, userId, { type: 'local' });
  const areaCodes = new Set(
    alternatives.map(({ e164 }) => e164.slice('+1'.length, '+1415'.length)),
  );
  return { numbers, suggestedAreaCodes: [...areaCodes].slice(0, MAX_SUGGESTION_COUNT) };
}
