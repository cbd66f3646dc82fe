import { DateTime } from 'luxon';
import * as v from 'valibot';
import { createTextSchema, emptySchema, timestampSchema } from '../fields/common';
import { timeOfDaySchema } from '../fields/time-of-day';
import { businessHoursSchema } from '../models/business-hours';
import { itemKindSchema } from '../models/item';
import { hasValidSecondWindow } from '../rules/hours';
import type { RouteTable } from './route';

const MAX_HOLIDAY_COUNT = 366;
// Leaves room for the URGENT invitation within the 1,600 characters of a text.
const MAX_AUTOMATIC_TEXT_LENGTH = 1500;
const MAX_AUTOMATIC_EMAIL_LENGTH = 5000;
const MAX_GREETING_LENGTH = 500;
const INVALID_DATE = 'Enter a date like 2026-12-25.';

const windowEntries = { start: timeOfDaySchema, end: timeOfDaySchema };

const daySchema = v.pipe(
  v.object({
    open: v.boolean(),
    ...windowEntries,
    secondWindow: v.nullish(v.object(windowEntries)),
  }),
  v.forward(
    v.check(
      (day) => hasValidSecondWindow(day),
      'The second opening must start after the first one ends, and end at a different time.',
    ),
    ['secondWindow'],
  ),
);

const dateSchema = v.pipe(
  v.string(INVALID_DATE),
  v.trim(),
  v.isoDate(INVALID_DATE),
  v.check((date) => DateTime.fromISO(date).isValid, INVALID_DATE),
);

export const hoursSettingsSchema = v.object({
  days: v.pipe(v.array(daySchema), v.length(7, 'Give hours for all seven days, Monday first.')),
  holidays: v.pipe(
    // Counted first, because parsing a date is slow.
    v.array(v.string(INVALID_DATE)),
    v.maxLength(MAX_HOLIDAY_COUNT, `You can have up to ${MAX_HOLIDAY_COUNT} closed dates.`),
    v.array(dateSchema),
    v.transform((dates) => [...new Set(dates)].sort()),
  ),
  /** An empty reply turns that channel's after-hours reply off. */
  afterHoursSms: createTextSchema('The text reply', MAX_AUTOMATIC_TEXT_LENGTH),
  afterHoursEmail: createTextSchema('The email reply', MAX_AUTOMATIC_EMAIL_LENGTH),
  greeting: v.pipe(
    createTextSchema('A greeting', MAX_GREETING_LENGTH),
    v.nonEmpty('Write the greeting that callers hear.'),
  ),
  closedGreeting: v.nullable(
    v.pipe(
      createTextSchema('A greeting', MAX_GREETING_LENGTH),
      v.transform((text) => text || null),
    ),
  ),
  ringOutsideHours: v.boolean(),
  missedCallTextEnabled: v.boolean(),
  missedCallText: v.pipe(
    createTextSchema('The missed-call text', MAX_AUTOMATIC_TEXT_LENGTH),
    v.nonEmpty('Write the text that missed callers get.'),
  ),
  textBackOfferDismissed: v.boolean(),
  urgentEnabled: v.boolean(),
});

const waitingCustomerSchema = v.object({
  conversationId: v.string(),
  name: v.nullable(v.string()),
  /** `phone`, `kind` and `occurredAt` describe the contact's newest call or text of the period. */
  phone: v.string(),
  kind: itemKindSchema,
  occurredAt: v.string(),
});

export type HoursSettings = v.InferOutput<typeof hoursSettingsSchema>;
export type WaitingCustomer = v.InferOutput<typeof waitingCustomerSchema>;

export const hoursRoutes = {
  getBusinessHours: {
    method: 'GET',
    path: '/v1/business-hours',
    summary: 'Get the business hours, automatic replies and greetings',
    access: 'member',
    input: emptySchema,
    output: businessHoursSchema,
  },
  updateBusinessHours: {
    method: 'PUT',
    path: '/v1/business-hours',
    summary: 'Set the business hours (Monday first), replies or greetings; omitted fields are kept',
    access: 'owner',
    input: v.pipe(
      v.partial(hoursSettingsSchema),
      v.check((fields) => Object.keys(fields).length > 0, 'Send "days" or another setting.'),
    ),
    output: businessHoursSchema,
  },
  startBusyPeriod: {
    method: 'PUT',
    path: '/v1/busy-period',
    summary: 'Start an "On a job" period, or move the end of the current one',
    access: 'member',
    input: v.object({ until: timestampSchema }),
    output: businessHoursSchema,
  },
  endBusyPeriod: {
    method: 'DELETE',
    path: '/v1/busy-period',
    summary: 'End the current "On a job" period early',
    access: 'member',
    input: emptySchema,
    output: businessHoursSchema,
  },
  listWaitingCustomers: {
    method: 'GET',
    path: '/v1/busy-period/waiting-customers',
    summary: 'List who called or texted during the last "On a job" period and still needs a reply',
    access: 'member',
    input: emptySchema,
    output: v.object({ customers: v.array(waitingCustomerSchema) }),
  },
  dismissWaitingCustomers: {
    method: 'DELETE',
    path: '/v1/busy-period/waiting-customers',
    summary: 'Dismiss the list of an "On a job" period that has ended',
    access: 'member',
    input: emptySchema,
    output: businessHoursSchema,
  },
} as const satisfies RouteTable;
