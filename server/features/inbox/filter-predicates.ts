import type { InboxFilter } from '@inbox/core/models/conversation';
import { sql, type RawBuilder } from 'kysely';

const IS_VISIBLE = sql<boolean>`not is_blocked and snoozed_until is null`;

/** Each is the predicate of a partial index on conversations, so it holds no bound parameter. */
export const FILTER_PREDICATES: Record<InboxFilter, RawBuilder<boolean>> = {
  all: IS_VISIBLE,
  unread: sql`${IS_VISIBLE} and unread_count > 0`,
  needs_reply: sql`${IS_VISIBLE} and waiting_since is not null`,
  calls: sql`${IS_VISIBLE} and has_calls`,
  texts: sql`${IS_VISIBLE} and has_texts`,
  email: sql`${IS_VISIBLE} and has_emails`,
  snoozed: sql`not is_blocked and snoozed_until is not null`,
  blocked: sql`is_blocked`,
};
