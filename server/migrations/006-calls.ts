export const callsMigration = /* sql */ `
create table calls (
  id uuid primary key,
  workspace_id uuid not null references workspaces on delete cascade,
  direction text not null,
  state text not null,
  business_number text not null,
  party jsonb not null,
  started_at timestamptz(3) not null,
  connected_at timestamptz(3),
  ringing_devices jsonb not null,
  is_acknowledgement_overdue boolean not null,
  device_id uuid,
  member_id uuid,
  has_decline_text boolean not null,
  end_reason text
);
create index on calls (workspace_id, state);

create index items_calls on items (workspace_id, occurred_at, id)
  where kind in ('call', 'voicemail');
`;
