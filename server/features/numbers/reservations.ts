import type { Reservation } from '@inbox/core/contract/numbers';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import { ApiError } from '../../platform/http/api-error';
import { consumeQuota } from '../../platform/quotas';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../platform/time';
import { getUserEmail } from '../auth/users';
import { isAvailableAt } from './inventory';

const RESERVATION_DURATION_MS = 15 * MINUTE_MS;
// A carrier charges for each reservation.
export const DAILY_RESERVATION_LIMIT = 20;

export function createNumberTakenError(): ApiError {
  return new ApiError(409, {
    code: 'number_taken',
    field: 'e164',
    message: 'That number is no longer available. Pick another one.',
  });
}

/** Moves the user's single reservation to `e164`. The previous one expires at once. */
async function claimNumber(
  tx: Database,
  userId: string,
  e164: string,
  now: Date,
): Promise<Reservation> {
  await tx.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
  await tx
    .updateTable('phoneNumbers')
    .set({ reservedByUserId: null, heldUntil: now })
    .where('reservedByUserId', '=', userId)
    .execute();

  const type = parsePhoneNumberFromString(e164)?.getType() === 'TOLL_FREE' ? 'toll_free' : 'local';
  await tx
    .insertInto('phoneNumbers')
    .values({ e164, type, status: 'available' })
    .onConflict((conflict) => conflict.column('e164').doNothing())
    .execute();

  const heldUntil = addMilliseconds(now, RESERVATION_DURATION_MS);
  await tx
    .updateTable('phoneNumbers')
    .set({ status: 'reserved', reservedByUserId: userId, heldUntil })
    .where('e164', '=', e164)
    .where(isAvailableAt(now))
    .returning('id')
    .executeTakeFirstOrThrow(() => createNumberTakenError());
  return { e164, expiresAt: heldUntil.toISOString() };
}

async function consumeReservationQuota(tx: Database, userId: string, now: Date): Promise<void> {
  const key = `reservations:${await getUserEmail(tx, userId)}`;
  const quota = { key, limit: DAILY_RESERVATION_LIMIT, windowMs: DAY_MS };
  if (!(await consumeQuota(tx, quota, now))) {
    throw new ApiError(429, {
      code: 'daily_limit',
      message: `You can pick a number ${DAILY_RESERVATION_LIMIT} times a day. Try again tomorrow.`,
    });
  }
}

export async function reserveNumber(
  { db, clock, providers }: ServerContext,
  userId: string,
  e164: string,
): Promise<Reservation> {
  const reservation = await db.transaction().execute(async (tx) => {
    await consumeReservationQuota(tx, userId, clock.now());
    return claimNumber(tx, userId, e164, clock.now());
  });
  const carrierReservation = await providers.telephony.reserve(e164);
  if (!carrierReservation) {
    await db
      .deleteFrom('phoneNumbers')
      .where('e164', '=', e164)
      .where('reservedByUserId', '=', userId)
      .execute();
    throw createNumberTakenError();
  }
  await db
    .updateTable('phoneNumbers')
    .set({ providerRef: carrierReservation.providerRef })
    .where('e164', '=', e164)
    .execute();
  return reservation;
}

export async function findReservation(
  { db, clock }: ServerContext,
  userId: string,
): Promise<Reservation | null> {
  const row = await db
    .selectFrom('phoneNumbers')
    .select(['e164', 'heldUntil'])
    .where('reservedByUserId', '=', userId)
    .where('providerRef', 'is not', null)
    .where('heldUntil', '>', clock.now().toISOString())
    .executeTakeFirst();
  return row?.heldUntil ? { e164: row.e164, expiresAt: row.heldUntil } : null;
}

/** A number that fails to release does not delay the others, and a later run selects it again. */
export async function releaseExpiredReservations(context: ServerContext): Promise<void> {
  const { db, clock, providers, logger } = context;
  const now = clock.now();
  // Extending the hold keeps users from reserving a number while the carrier releases it.
  const expiredNumbers = await db
    .updateTable('phoneNumbers')
    .set({ reservedByUserId: null, heldUntil: addMilliseconds(now, RESERVATION_DURATION_MS) })
    .where('status', '=', 'reserved')
    .where('heldUntil', '<=', now.toISOString())
    .returning(['e164', 'providerRef'])
    .execute();
  for (const { e164, providerRef } of expiredNumbers) {
    try {
      if (providerRef) await providers.telephony.release({ e164, providerRef });
    } catch (error) {
      logger.warn({ err: error, providerRef }, 'Number release failed');
      continue;
    }
    await db
      .updateTable('phoneNumbers')
      .set({ status: 'available', providerRef: null, heldUntil: null })
      .where('e164', '=', e164)
      .execute();
  }
}
