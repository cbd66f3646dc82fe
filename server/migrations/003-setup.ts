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
`;
