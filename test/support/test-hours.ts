import type { BusinessDay } from '@inbox/core/models/business-hours';

/** Returns seven equal days, open from 09:00 to 17:00 unless `day` overrides it. */
export function createWeek(day: Partial<BusinessDay> = {}): BusinessDay[] {
  return Array.from({ length: 7 }, () => ({ open: true, start: '09:00', end: '17:00', ...day }));
}

export const CLOSED_WEEK = createWeek({ open: false });
