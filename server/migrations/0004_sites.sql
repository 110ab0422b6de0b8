-- Up Migration

create type guarantee_type as enum ('perSite', 'perContract', 'directPayment', 'none', 'unknown');

create table sites (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  name text not null,
  address text not null,
  lat double precision not null,
  lng double precision not null,
  region text not null,
  district text not null,
  manager_name text not null,
  manager_phone text not null,
  client_name text,
  guarantee_type guarantee_type not null default 'unknown',
  guarantor text,
  guarantee_no text,
  created_by uuid not null references users,
  created_at timestamptz(3) not null,
  deleted_at timestamptz(3)
);
create index on sites (company_id, created_at, id);
