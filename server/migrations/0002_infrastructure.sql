-- Up Migration

create extension if not exists btree_gist;

-- Attached to audit tables, whose rows are written once.
create function reject_row_change() returns trigger language plpgsql as $$
begin
  raise exception '% is not allowed on append-only table %', tg_op, tg_table_name;
end;
$$;

create table idempotency_keys (
  user_id uuid not null references users,
  key text not null,
  request_hash text not null,
  response_body jsonb,
  -- Null for a key that never expires.
  expires_at timestamptz(3),
  primary key (user_id, key)
);
create index on idempotency_keys (expires_at) where expires_at is not null;

create type mail_status as enum ('queued', 'sent', 'failed');

create table mail_messages (
  id uuid primary key default gen_random_uuid(),
  template text not null,
  sender_user_id uuid references users,
  recipient text not null,
  -- Encrypted because it can contain a code or a link token. Null once delivery has ended.
  encrypted_content bytea,
  status mail_status not null default 'queued',
  -- System time until which one worker has the exclusive right to deliver the message.
  leased_until timestamptz(3),
  created_at timestamptz(3) not null
);
create index on mail_messages (recipient, template, created_at);
create index on mail_messages (sender_user_id, created_at);
create index on mail_messages (created_at) where status = 'queued';
