import * as v from 'valibot';
import { phoneNumberSchema } from '../fields/addresses';
import { normalizeTypedText } from '../rules/typed-text';
import type { RouteTable } from './route';

export const numberTypeSchema = v.picklist(['local', 'toll_free'], 'Choose local or toll_free.');
export type NumberType = v.InferOutput<typeof numberTypeSchema>;

/** Accepts forms such as "(415)" and "+1 415". */
export const areaCodeSchema = v.pipe(
  v.string(),
  v.transform((typed) =>
    normalizeTypedText(typed)
      .replace(/[\s()+.-]/g, '')
      .replace(/^1(?=\d{3}$)/, ''),
  ),
  v.regex(/^[2-9]\d\d$/, 'Enter a three-digit area code, like 415.'),
);

export const reservationSchema = v.object({ e164: v.string(), expiresAt: v.string() });
export type Reservation = v.InferOutput<typeof reservationSchema>;

export const numberRoutes = {
  listAvailableNumbers: {
    method: 'GET',
    path: '/v1/numbers/available',
    summary: 'List up to 10 available numbers',
    access: 'user',
    input: v.object({
      type: v.optional(numberTypeSchema, 'local'),
      areaCode: v.optional(areaCodeSchema),
    }),
    output: v.object({
      numbers: v.array(v.object({ e164: v.string(), type: numberTypeSchema })),
      /** Area codes that have numbers, when the requested one has none. */
      suggestedAreaCodes: v.array(v.string()),
    }),
  },
  reserveNumber: {
    method: 'POST',
    path: '/v1/numbers/reservation',
    summary: 'Reserve a number for 15 minutes; 409 number_taken if it is not available',
    access: 'user',
    input: v.object({ e164: phoneNumberSchema }),
    output: reservationSchema,
  },
} as const satisfies RouteTable;
