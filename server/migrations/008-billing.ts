export const billingMigration = /* sql */ `
create table subscriptions (
  workspace_id uuid primary key references workspaces on delete cascade,
  plan text not null check (plan in ('solo', 'business')),
  paid_plan text check (paid_plan in ('solo', 'business')),
  status text not null check (status in ('trialing', 'active', 'past_due', 'canceled')),
  provider_ref text,
  billing_anchor timestamptz(3) not null,
  period_ends_at timestamptz(3) not null,
  cancel_at_period_end boolean not null,
  grace_ends_at timestamptz(3),
  next_action_at timestamptz(3)
);

create table charges (
  id uuid primary key,
  workspace_id uuid not null references workspaces on delete cascade,
  kind text not null check (kind in ('checkout', 'card_change', 'renewal', 'upgrade')),
  status text not null check (status in ('pending', 'paid', 'declined', 'abandoned')),
  plan text not null check (plan in ('solo', 'business')),
  amount_cents integer not null check (amount_cents >= 0),
  billing_anchor timestamptz(3) not null,
  period_ends_at timestamptz(3) not null,
  provider_ref text,
  created_at timestamptz(3) not null
);
create index on charges (workspace_id, created_at);
create unique index charges_one_pending on charges (workspace_id) where status = 'pending';

-- Separate from sessions, each row of which is a device that rings and a Bearer token.
create table web_sessions (
  token_hash bytea primary key,
  user_id uuid not null references users on delete cascade,
  password_digest bytea not null,
  expires_at timestamptz(3) not null
);
create index on web_sessions (user_id);

-- The export pages through contacts by this key, which no edit changes.
create index contacts_export on contacts (workspace_id, id);
`;
