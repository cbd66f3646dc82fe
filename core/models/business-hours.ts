import * as v from 'valibot';

const openingWindowSchema = v.object({ start: v.string(), end: v.string() });

const businessDaySchema = v.object({
  open: v.boolean(),
  ...openingWindowSchema.entries,
  secondWindow: v.nullish(openingWindowSchema),
});

export const businessHoursSchema = v.object({
  workspaceId: v.string(),
  /** Seven days, Monday first, with times as "HH:mm". */
  days: v.array(businessDaySchema),
  /** Closed dates as "yyyy-MM-dd" in the workspace's time zone. */
  holidays: v.array(v.string()),
  afterHoursSms: v.string(),
  afterHoursEmail: v.string(),
  greeting: v.string(),
  /** Replaces `greeting` outside hours when set. */
  closedGreeting: v.nullable(v.string()),
  ringOutsideHours: v.boolean(),
  missedCallTextEnabled: v.boolean(),
  missedCallText: v.string(),
  /** The inbox no longer offers to turn the missed-call text on. */
  textBackOfferDismissed: v.boolean(),
  urgentEnabled: v.boolean(),
  /** The current or most recent "On a job" period. It is in force while now < busyUntil. */
  busySince: v.nullable(v.string()),
  busyUntil: v.nullable(v.string()),
});

export type OpeningWindow = v.InferOutput<typeof openingWindowSchema>;
export type BusinessDay = v.InferOutput<typeof businessDaySchema>;
export type BusinessHours = v.InferOutput<typeof businessHoursSchema>;
