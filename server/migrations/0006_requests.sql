-- Up Migration

create type request_status as enum ('open', 'offered', 'matched', 'cancelled', 'expired');
create type offer_status as enum ('sent', 'accepted', 'declined', 'withdrawn', 'lapsed');
create type withdrawal_reason as enum (
  'byRequester', 'requestCancelled', 'unitBooked', 'operatorBooked', 'supplyChanged'
);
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
  -- The unit of "Request this unit" or "Request again", which the app preselects.
  preferred_equipment_id uuid references equipment,
  status request_status not null default 'open',
  created_at timestamptz(3) not null,
  reopened_at timestamptz(3),
  cancelled_at timestamptz(3),
  check (start_date <= end_date)
);
create index on dispatch_requests (company_id, created_at, id);
create index on dispatch_requests (site_id, created_at);
create index dispatch_requests_unmatched on dispatch_requests (start_date) where status in ('open', 'offered');
create index dispatch_requests_unmatched_by_company on dispatch_requests (company_id, start_date)
  where status in ('open', 'offered');
create index dispatch_requests_unmatched_by_site on dispatch_requests (site_id) where status in ('open', 'offered');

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
  -- 12 hours after sent_at, or the end of the request's start date if that is earlier.
  lapses_at timestamptz(3) not null,
  responded_at timestamptz(3),
  withdrawal_reason withdrawal_reason
);
create unique index offers_one_open_per_request on offers (request_id) where status = 'sent';
create index on offers (request_id);
create index on offers (supplier_id, sent_at, id);
create index offers_open_by_supplier on offers (supplier_id, sent_at, id) where status = 'sent';

create extension if not exists cube;

-- A location as a point on the unit sphere. The straight-line distance between two such points, `<->`, grows with their
-- great-circle distance, so a GiST index can return rows in exact great-circle order.
create function sphere_point(lat double precision, lng double precision) returns cube
language sql immutable parallel safe
return cube(array[
  cos(radians(lat)) * cos(radians(lng)),
  cos(radians(lat)) * sin(radians(lng)),
  sin(radians(lat))
]);

-- The great-circle distance in kilometres for a `<->` distance, on the Earth's mean radius.
create function chord_to_km(chord double precision) returns double precision
language sql immutable parallel safe
return 2 * 6371.0088 * asin(chord / 2);

-- `kind` is first so that the tree splits by kind, then by location. The last two columns let a filter on them skip
-- whole subtrees, where an index on the location alone would visit every unit when the filter matches nothing.
create index equipment_matching on equipment
  using gist (kind, sphere_point(base_lat, base_lng), tonnage, documents_valid_until)
  where verification = 'verified' and active;

-- In the order in which operators are proposed, so that matching stops at an owner's first free operator.
create index operators_matching on operators (owner_user_id, documents_valid_until desc, id)
  where verification = 'verified' and deleted_at is null;
