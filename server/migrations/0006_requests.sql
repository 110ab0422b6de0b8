-- Up Migration

create type request_status as enum ('open', 'offered', 'matched', 'cancelled', 'expired');
create type offer_status as enum ('sent', 'accepted', 'declined', 'withdrawn', 'lapsed');
create type payer as enum ('lessee', 'lessor');

create table dispatch_requests (
  id uuid primary key default gen_random_uuid(),
  site_id uuid not null references sites,
  company_id uuid not null references companies,
  requester_id uuid not null references users,
  kind equipment_kind not null,
  tonnage double precision not null check (tonnage > 0),
  start_date date not null,
  end_date date not null,
  hours text not null,
  offered_rate integer not null check (offered_rate > 0),
  signalman boolean not null,
  notes text not null,
  radius_km integer not null default 30,
  -- Null means the daily rate divided by 8.
  overtime_rate integer,
  payment_days integer not null default 30 check (payment_days between 0 and 60),
  transport_fee integer not null default 0,
  transport_payer payer not null default 'lessee',
  fuel_payer payer not null default 'lessee',
  status request_status not null default 'open',
  created_at timestamptz(3) not null,
  check (start_date <= end_date)
);
create index on dispatch_requests (company_id, created_at, id);
create index on dispatch_requests (site_id);

create table offers (
  id uuid primary key default gen_random_uuid(),
  request_id uuid not null references dispatch_requests,
  equipment_id uuid not null references equipment,
  operator_id uuid not null references operators,
  supplier_id uuid not null references users,
  sender_id uuid not null references users,
  daily_rate integer not null check (daily_rate > 0),
  status offer_status not null default 'sent',
  sent_at timestamptz(3) not null,
  responded_at timestamptz(3)
);
create unique index offers_one_open_per_request on offers (request_id) where status = 'sent';
create index on offers (request_id);
create index on offers (supplier_id, sent_at, id);
