export const setupMigration = /* sql */ `
create table business_hours (
  workspace_id uuid primary key references workspaces on delete cascade,
  days jsonb not null,
  holidays text[] not null,
  after_hours_sms text not null,
  after_hours_email text not null,
  greeting text not null,
  closed_greeting text,
  ring_outside_hours boolean not null,
  missed_call_text_enabled boolean not null,
  missed_call_text text not null,
  text_back_offer_dismissed boolean not null,
  urgent_enabled boolean not null,
  busy_since timestamptz(3),
  busy_until timestamptz(3)
);

create table saved_replies (
  id uuid primary key,
  workspace_id uuid not null references workspaces on delete cascade,
  title text not null,
  body text not null,
  position integer not null
);
create index on saved_replies (workspace_id);

create table signatures (
  workspace_id uuid primary key references workspaces on delete cascade,
  name text not null,
  text text not null,
  logo_file_id uuid
);

-- A deleted contact keeps its row, which holds the history, opt-outs and blocks of its addresses.
-- search_text starts with the name in lower case without diacritics, so it also gives the order.
alter table contacts
  add column is_deleted boolean not null default false,
  add column sort_key text collate "C" not null
    generated always as ((case when name is null then '1' else '0' end) || left(search_text, 100)) stored;
create index contacts_listed on contacts (workspace_id, sort_key, id) where not is_deleted;
create index contacts_blocked on contacts (workspace_id, sort_key, id)
  where blocked_addresses != '{}';

create table dismissed_suggestions (
  contact_id uuid not null references contacts on delete cascade,
  address text not null,
  primary key (contact_id, address)
);
`;
