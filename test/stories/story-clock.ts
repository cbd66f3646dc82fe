import { sql } from 'kysely';
import { DateTime } from 'luxon';
import type { BrowserHarness } from '../browser/set-up-browser-test';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday'] as const;

/** Stories run in a future week, so that the job queue's real clock starts no scheduled job. */
export function getStoryTime(weekday: (typeof WEEKDAYS)[number], time: string) {
  const [hour, minute] = time.split(':').map(Number);
  return DateTime.fromISO('2099-06-01', { zone: 'America/New_York' })
    .plus({ days: WEEKDAYS.indexOf(weekday) })
    .set({ hour, minute });
}

/** Sets the clocks of the server and every open app, and starts the snoozes and sends now due. */
export async function setStoryTime({ clock, browser, context }: BrowserHarness, time: DateTime) {
  const instant = time.toJSDate();
  clock.setTime(instant);
  await Promise.all(browser.contexts().map((device) => device.clock.setSystemTime(instant)));
  await sql`
    select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
    from graphile_worker.jobs
    where task_identifier in ('end-snoozes', 'release-scheduled-item') and run_at <= ${instant}
  `.execute(context.db);
}
