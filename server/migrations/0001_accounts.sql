-- Up Migration

create type language as enum ('ko', 'en');

create table companies (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  biz_reg_no text not null check (biz_reg_no ~ '^[0-9]{10}$'),
  owner_user_id uuid not null,
  representative_name text,
  address text,
  phone text,
  created_at timestamptz(3) not null
);

create table users (
  id uuid primary key default gen_random_uuid(),
  -- The normalised phone number or e-mail address that the account signed up with.
  auth_id text not null unique,
  password_hash text,
  display_name text not null,
  phone text unique,
  email text unique,
  roles text[] not null check (roles <@ array['requester', 'supplier', 'approver']),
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
  created_at timestamptz(3) not null default now()
);
create index on sessions (user_id);
