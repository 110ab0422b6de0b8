-- Up Migration

create type language as enum ('ko', 'en');

create table companies (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  -- Empty in the company that a departing member receives, until they fill it in.
  biz_reg_no text not null check (biz_reg_no ~ '^([0-9]{10})?$'),
  owner_user_id uuid not null,
  representative_name text,
  address text,
  phone text,
  created_at timestamptz(3) not null
);

create table users (
  id uuid primary key default gen_random_uuid(),
  -- The normalised phone number or e-mail address that the account signed up with. Sign-in uses the current ones.
  auth_id text not null,
  password_hash text,
  display_name text not null,
  phone text unique,
  email text unique,
  roles text[] not null check (roles <@ array['requester', 'supplier', 'approver']),
  -- True when the user granted themself the approver role.
  is_self_approver boolean not null default false,
  language language not null default 'ko',
  company_id uuid not null references companies,
  joined_company_at timestamptz(3) not null,
  created_at timestamptz(3) not null,
  deleted_at timestamptz(3),
  unique (company_id, id)
);

-- A company and its owner refer to each other, so they are inserted in one transaction.
alter table companies add foreign key (owner_user_id) references users deferrable initially deferred;

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  last_used_token_hash text,
  created_at timestamptz(3) not null default now()
);
create index on sessions (user_id);

-- A token is accepted until one of its successors is used, so that a lost response can be retried.
create table refresh_tokens (
  token_hash text primary key,
  session_id uuid not null references sessions on delete cascade,
  parent_token_hash text,
  expires_at timestamptz(3) not null
);
create index on refresh_tokens (session_id);

create table password_resets (
  user_id uuid primary key references users,
  code_hash text not null,
  expires_at timestamptz(3) not null
);

-- The layout that rate-limiter-flexible expects.
create table attempt_counters (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create type invited_role as enum ('approver', 'requester');

-- A row is deleted when its code is redeemed or revoked.
create table invitations (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  invited_by uuid not null references users,
  email text not null,
  role invited_role not null,
  code_hash text not null unique,
  expires_at timestamptz(3) not null,
  created_at timestamptz(3) not null,
  unique (company_id, email, role)
);
create index on invitations (invited_by);
