export const addressesMigration = /* sql */ `
create table domains (
  id uuid primary key default gen_random_uuid(),
  workspace_id uuid not null references workspaces on delete cascade,
  name text not null,
  verification text not null,
  ownership_token text not null,
  dkim_key jsonb not null,
  last_check jsonb,
  created_at timestamptz(3) not null,
  unique (workspace_id, name)
);
-- Any number of workspaces can claim a name, so that a false claim never blocks the real owner.
create unique index domains_verified_name on domains (name) where verification = 'verified';

create table email_addresses (
  id uuid primary key default gen_random_uuid(),
  workspace_id uuid references workspaces on delete set null,
  domain_id uuid references domains on delete cascade,
  address text not null,
  is_primary boolean not null,
  unique (address, domain_id)
);
create unique index email_addresses_free on email_addresses (address) where domain_id is null;
create index on email_addresses (workspace_id);
create index on email_addresses (domain_id) where domain_id is not null;
`;
