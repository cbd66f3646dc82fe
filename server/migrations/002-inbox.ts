export const inboxMigration = /* sql */ `
create extension if not exists pg_trgm;
create extension if not exists btree_gin;

create table contacts (
  id uuid primary key,
  workspace_id uuid not null references workspaces on delete cascade,
  sequence bigint not null,
  name text,
  phones text[] not null,
  emails text[] not null,
  note text,
  opted_out_phones text[] not null,
  blocked_addresses text[] not null,
  updated_at timestamptz(3) not null,
  search_text text not null
);
create index on contacts (workspace_id, sequence);
create index on contacts using gin (workspace_id, search_text gin_trgm_ops);

create table contact_addresses (
  workspace_id uuid not null,
  address text not null,
  contact_id uuid not null references contacts on delete cascade,
  primary key (workspace_id, address)
);
create index on contact_addresses (contact_id);

create table conversations (
  id uuid primary key references contacts on delete cascade,
  workspace_id uuid not null,
  contact_id uuid not null check (contact_id = id),
  sequence bigint not null,
  last_activity_at timestamptz(3) not null,
  unread_count integer not null,
  unread_sequence bigint not null,
  snippet text not null,
  last_item_id uuid not null,
  last_item_kind text not null,
  last_item_direction text not null,
  last_item_status text not null,
  has_calls boolean not null,
  has_texts boolean not null,
  has_emails boolean not null,
  waiting_since timestamptz(3),
  last_request_at timestamptz(3),
  reply_item_id uuid,
  waiting_since_before_reply timestamptz(3),
  snoozed_until timestamptz(3),
  assignee_id uuid,
  is_urgent boolean not null,
  is_blocked boolean not null,
  suggested_address text
);
create index on conversations (workspace_id, sequence);

-- One index per inbox filter. The predicates match features/inbox/filter-predicates.ts.
create index conversations_all on conversations (workspace_id, last_activity_at, id)
  where not is_blocked and snoozed_until is null;
create index conversations_unread on conversations (workspace_id, last_activity_at, id)
  where not is_blocked and snoozed_until is null and unread_count > 0;
create index conversations_needs_reply on conversations (workspace_id, last_activity_at, id)
  where not is_blocked and snoozed_until is null and waiting_since is not null;
create index conversations_calls on conversations (workspace_id, last_activity_at, id)
  where not is_blocked and snoozed_until is null and has_calls;
create index conversations_texts on conversations (workspace_id, last_activity_at, id)
  where not is_blocked and snoozed_until is null and has_texts;
create index conversations_email on conversations (workspace_id, last_activity_at, id)
  where not is_blocked and snoozed_until is null and has_emails;
create index conversations_snoozed on conversations (workspace_id, last_activity_at, id)
  where not is_blocked and snoozed_until is not null;
create index conversations_blocked on conversations (workspace_id, last_activity_at, id)
  where is_blocked;

create table items (
  id uuid primary key,
  workspace_id uuid not null,
  conversation_id uuid not null references conversations on delete cascade,
  sequence bigint not null,
  kind text not null,
  direction text not null,
  occurred_at timestamptz(3) not null,
  status text not null,
  from_addr text not null,
  to_addr text not null,
  subject text,
  body text,
  quoted_text text,
  attachments jsonb not null,
  email jsonb,
  duration_sec integer,
  recording_url text,
  transcript text,
  transcript_status text,
  handled_by_member_id uuid,
  auto_reply boolean not null,
  failure_reason text,
  send_at timestamptz(3),
  written_at timestamptz(3),
  dedupe_key bytea,
  send_key uuid,
  is_rejected boolean not null default false,
  search_vector tsvector not null
);
create index items_timeline on items (conversation_id, occurred_at, id);
create index items_changes on items (workspace_id, sequence);
create index items_newest on items (workspace_id, occurred_at);
-- With fastupdate, a search would scan the pending list once per month of history.
create index items_search on items using gin (search_vector) with (fastupdate = off);
create unique index items_dedupe on items (workspace_id, dedupe_key) where dedupe_key is not null;
create unique index items_send_key on items (send_key) where send_key is not null;
create index items_send_queue on items (workspace_id, to_addr, occurred_at)
  where status = 'queued' and send_at is null;

create table auto_reply_slots (
  contact_id uuid not null references contacts on delete cascade,
  slot text not null,
  claimed_at timestamptz(3) not null,
  primary key (contact_id, slot)
);

create table files (
  id uuid primary key,
  workspace_id uuid not null references workspaces on delete cascade,
  parent_id uuid references files on delete cascade,
  name text not null,
  content_type text not null,
  size integer not null,
  image jsonb,
  content bytea not null,
  expires_at timestamptz(3)
);
-- Uncompressed storage lets substring() read a byte range without loading the whole value.
alter table files alter content set storage external;
create index on files (workspace_id, id);
create index on files (parent_id) where parent_id is not null;
create index on files (expires_at) where expires_at is not null;
`;
