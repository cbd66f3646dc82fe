export const foundationMigration = /* sql */ `
create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  password_hash text not null,
  created_at timestamptz(3) not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  token_hash bytea not null unique,
  last_used_at timestamptz(3) not null,
  push_token text
);
create index on sessions (user_id);
create index on sessions using hash (push_token);

create table password_resets (
  token_hash bytea primary key,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz(3) not null
);
create index on password_resets (user_id);

create table quotas (
  key text primary key,
  used_count integer not null,
  expires_at timestamptz(3) not null
);

-- Every write updates this row; the free space keeps those updates on one page.
create table workspaces (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  plan text not null default 'solo' check (plan in ('solo', 'business')),
  plan_status text not null default 'active'
    check (plan_status in ('active', 'past_due', 'canceled')),
  time_zone text not null,
  owner_id uuid not null unique references users,
  created_at timestamptz(3) not null,
  sequence bigint not null default 1,
  business_sequence bigint not null default 1
) with (fillfactor = 70);

create table members (
  id uuid primary key default gen_random_uuid(),
  workspace_id uuid not null references workspaces on delete cascade,
  user_id uuid references users on delete set null,
  email text not null,
  display_name text not null,
  role text not null check (role in ('owner', 'teammate')),
  status text not null check (status in ('invited', 'active', 'removed')),
  invited_at timestamptz(3) not null,
  muted_topics text[] not null default '{}'
);
create index on members (workspace_id);
create index on members (user_id);
create unique index members_one_workspace_per_user on members (user_id) where status = 'active';

create table tombstones (
  workspace_id uuid not null references workspaces on delete cascade,
  entity text not null,
  id uuid not null,
  sequence bigint not null,
  replaced_by_id uuid,
  primary key (workspace_id, entity, id)
);
create index on tombstones (workspace_id, sequence);

create table phone_numbers (
  id uuid primary key default gen_random_uuid(),
  e164 text not null unique,
  type text not null check (type in ('local', 'toll_free')),
  status text not null check (status in ('available', 'reserved', 'active', 'released')),
  provider_ref text,
  workspace_id uuid unique references workspaces,
  reserved_by_user_id uuid unique references users on delete set null,
  held_until timestamptz(3)
);
create index on phone_numbers (held_until) where status = 'reserved';
`;
