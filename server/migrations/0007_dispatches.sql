-- Up Migration

create type dispatch_status as enum ('scheduled', 'inProgress', 'completed', 'cancelled');
create type terms_status as enum ('proposed', 'agreed', 'declined');
create type generated_doc_type as enum ('rentalContract', 'workPlan', 'workReport', 'realNameCard', 'signalmanForm');
create type approval_status as enum ('draft', 'pending', 'approved', 'rejected');

create table dispatches (
  id uuid primary key default gen_random_uuid(),
  request_id uuid not null references dispatch_requests,
  offer_id uuid not null unique references offers,
  site_id uuid not null references sites,
  equipment_id uuid not null references equipment,
  operator_id uuid not null references operators,
  supplier_id uuid not null references users,
  requester_id uuid not null references users,
  requester_company_id uuid not null references companies,
  -- The current hire period, after any extension or early finish.
  start_date date not null,
  end_date date not null,
  status dispatch_status not null default 'scheduled',
  -- The unguessable part of the real-name card's address.
  card_token text not null unique,
  work_details jsonb not null,
  created_at timestamptz(3) not null,
  check (start_date <= end_date)
);
create index on dispatches (requester_company_id, created_at, id);
create index on dispatches (supplier_id, created_at, id);
create index on dispatches (request_id);
create index on dispatches (site_id);

-- Revision 1 is the accepted offer. A date is governed by the highest agreed revision that is effective on it.
create table dispatch_terms (
  id uuid primary key default gen_random_uuid(),
  dispatch_id uuid not null references dispatches,
  revision integer not null,
  status terms_status not null,
  effective_from date not null,
  snapshot jsonb not null,
  created_at timestamptz(3) not null,
  unique (dispatch_id, revision)
);
create unique index dispatch_terms_one_proposed on dispatch_terms (dispatch_id) where status = 'proposed';

-- The qualification documents that a dispatch used, including renewals during the job.
create table pinned_qual_docs (
  dispatch_id uuid not null references dispatches,
  qual_doc_id uuid not null references qual_docs,
  primary key (dispatch_id, qual_doc_id)
);
create index on pinned_qual_docs (qual_doc_id);

create table generated_docs (
  id uuid primary key default gen_random_uuid(),
  dispatch_id uuid not null references dispatches,
  terms_id uuid not null references dispatch_terms,
  doc_type generated_doc_type not null,
  version integer not null,
  -- Null until the PDF has been rendered.
  file_key uuid references files,
  approval approval_status not null default 'draft',
  approver_id uuid references users,
  reject_reason text,
  approved_at timestamptz(3),
  created_at timestamptz(3) not null
);
create index on generated_docs (dispatch_id);
create index on generated_docs (file_key);
