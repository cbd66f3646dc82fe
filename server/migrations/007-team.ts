export const teamMigration = /* sql */ `
create table invite_codes (
  code_hash bytea primary key,
  member_id uuid not null references members on delete cascade
);
create index on invite_codes (member_id);
`;
