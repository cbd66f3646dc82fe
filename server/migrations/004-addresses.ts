export const addressesMigration = /* sql */ `
create table email_addresses (
  id uuid primary key default gen_random_uuid(),
  workspace_id uuid references workspaces on delete set null,
  address text not null unique,
  is_primary boolean not null
);
create index on email_addresses (workspace_id);
`;
