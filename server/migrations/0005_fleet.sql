-- Up Migration

create type equipment_kind as enum ('excavator', 'aerial', 'crane', 'forklift', 'dump', 'other');
create type verification as enum ('pending', 'verified', 'rejected', 'expired');
create type subject_type as enum ('equipment', 'operator');
create type qual_doc_type as enum ('registration', 'inspection', 'insurance', 'license', 'safetyTraining', 'idCard');

create table equipment (
  id uuid primary key default gen_random_uuid(),
  owner_user_id uuid not null,
  company_id uuid not null,
  kind equipment_kind not null,
  model text not null,
  tonnage double precision not null check (tonnage > 0),
  plate_no text not null,
  region text not null,
  district text not null,
  base_lat double precision not null,
  base_lng double precision not null,
  daily_rate integer not null check (daily_rate > 0),
  verification verification not null default 'pending',
  reject_reason text,
  -- The earliest expiry date among the current qualification documents.
  documents_valid_until date,
  active boolean not null default true,
  created_at timestamptz(3) not null,
  deleted_at timestamptz(3),
  -- A unit follows its owner to another company.
  foreign key (company_id, owner_user_id) references users (company_id, id) on update cascade,
  -- Lets every listing test `verification = 'verified' and active` alone.
  check (deleted_at is null or not active)
);
create index on equipment (owner_user_id, created_at, id);
create unique index equipment_plate_no_per_company on equipment (company_id, plate_no) where deleted_at is null;

create table operators (
  id uuid primary key default gen_random_uuid(),
  owner_user_id uuid not null references users,
  name text not null,
  phone text,
  license_kinds text[] not null,
  verification verification not null default 'pending',
  reject_reason text,
  documents_valid_until date,
  -- When the supplier confirmed that the operator agreed to their documents going to sites.
  consent_confirmed_at timestamptz(3) not null,
  created_at timestamptz(3) not null,
  deleted_at timestamptz(3)
);
create index on operators (owner_user_id, created_at, id);

create table qual_docs (
  id uuid primary key default gen_random_uuid(),
  subject_type subject_type not null,
  subject_id uuid not null,
  doc_type qual_doc_type not null,
  file_key uuid not null references files,
  expires_on date,
  uploaded_at timestamptz(3) not null,
  -- Set when the document is renewed or deleted. The row remains for the dispatches that pinned it.
  retired_at timestamptz(3)
);
create unique index qual_docs_current on qual_docs (subject_id, doc_type) where retired_at is null;
create index on qual_docs (file_key);
create index on qual_docs (subject_id);
create index qual_docs_retired on qual_docs (retired_at) where retired_at is not null;

-- The daily job reads only the rows whose verification can still become `expired`.
create index on equipment (documents_valid_until) where verification in ('verified', 'pending') and deleted_at is null;
create index on operators (documents_valid_until) where verification in ('verified', 'pending') and deleted_at is null;
