import type { BusinessHours } from '@inbox/core/models/business-hours';
import { formatBusyNotice, getBusyUntil } from '@inbox/core/rules/busy-period';
import { isOpenAt } from '@inbox/core/rules/hours';

export function shouldRing(hours: BusinessHours, timeZone: string, instant: Date): boolean {
  if (getBusyUntil(hours, instant)) return false;
  return hours.ringOutsideHours || isOpenAt({ ...hours, timeZone }, instant);
}

export function chooseGreeting(hours: BusinessHours, timeZone: string, instant: Date): string {
  const isOpen = isOpenAt({ ...hours, timeZone }, instant);
  const greeting = isOpen ? hours.greeting : (hours.closedGreeting ?? hours.greeting);
  const busyUntil = getBusyUntil(hours, instant);
  // The notice comes first, because many callers hang up as soon as they recognize a greeting.
  return busyUntil ? `${formatBusyNotice(busyUntil, timeZone)} ${greeting}` : greeting;
}
