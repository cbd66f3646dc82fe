export const emailMigration = /* sql */ `
create table email_messages (
  item_id uuid primary key references items on delete cascade,
  message_id text,
  reference_ids text[] not null,
  html text,
  inline_images jsonb not null default '[]'
);
create index items_emails on items (conversation_id, occurred_at) where kind = 'email';

create table app_dkim_keys (
  domain_name text primary key,
  dkim_key jsonb not null
);
`;
