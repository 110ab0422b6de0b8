-- Up Migration

create type dispatch_status as enum ('scheduled', 'inProgress', 'completed', 'cancelled');
create type dispatch_side as enum ('requester', 'supplier');
create type terms_status as enum ('proposed', 'agreed', 'declined', 'withdrawn', 'lapsed');
create type generated_doc_type as enum ('rentalContract', 'workPlan', 'workReport', 'realNameCard', 'signalmanForm');
create type approval_status as enum ('draft', 'pending', 'approved', 'rejected');
-- A `proposed` contract states terms that await agreement. It becomes `current` or `void`.
create type document_standing as enum ('current', 'proposed', 'superseded', 'void');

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
  -- Set when a side cancels or finishes early.
  ended_by dispatch_side,
  ended_at timestamptz(3),
  end_reason text,
  created_at timestamptz(3) not null,
  check (start_date <= end_date)
);
create index on dispatches (requester_company_id, created_at, id);
create index on dispatches (supplier_id, created_at, id);
create index on dispatches (request_id);
create index on dispatches (site_id, created_at);
create index on dispatches (equipment_id) where status in ('scheduled', 'inProgress');
create index on dispatches (operator_id) where status in ('scheduled', 'inProgress');

-- Most of a party's dispatches are long over. These indexes reach the others without reading its whole history.
create index dispatches_by_company_status on dispatches (requester_company_id, status, created_at, id);
create index dispatches_by_supplier_status on dispatches (supplier_id, status, created_at, id);
create index dispatches_by_company_end on dispatches (requester_company_id, end_date, start_date);
create index dispatches_by_supplier_end on dispatches (supplier_id, end_date, start_date);
create index dispatches_active_by_site on dispatches (site_id) where status in ('scheduled', 'inProgress');

-- The daily job reads only the dispatches that start or end.
create index dispatches_to_start on dispatches (start_date) where status = 'scheduled';
create index dispatches_to_complete on dispatches (end_date) where status in ('scheduled', 'inProgress');

-- Revision 1 is the accepted offer. A date is governed by the highest agreed revision that is effective on it.
create table dispatch_terms (
  id uuid primary key default gen_random_uuid(),
  dispatch_id uuid not null references dispatches,
  revision integer not null,
  status terms_status not null,
  effective_from date not null,
  snapshot jsonb not null,
  proposed_by dispatch_side not null default 'requester',
  proposal_reason text,
  responded_at timestamptz(3),
  decline_reason text,
  created_at timestamptz(3) not null,
  unique (dispatch_id, revision)
);
create unique index dispatch_terms_one_proposed on dispatch_terms (dispatch_id) where status = 'proposed';
create trigger dispatch_terms_final before update or delete on dispatch_terms
  for each row when (old.status <> 'proposed') execute function reject_row_change();

create table dispatch_signatures (
  terms_id uuid not null references dispatch_terms,
  side dispatch_side not null,
  user_id uuid not null references users,
  -- Copied from the account, whose name is erased when it is deleted.
  signer_name text not null,
  signed_at timestamptz(3) not null,
  primary key (terms_id, side)
);
create trigger dispatch_signatures_append_only before update or delete on dispatch_signatures
  for each row execute function reject_row_change();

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
  standing document_standing not null default 'current',
  -- Names are copied from the accounts, whose names are erased when they are deleted.
  author_name text not null default '',
  confirmer_name text not null default '',
  -- The work details that this version prints, if its type prints any.
  work_details jsonb,
  -- Null until the PDF has been rendered.
  file_key uuid references files,
  approval approval_status not null default 'draft',
  -- The company whose approvers were asked.
  approval_company_id uuid references companies,
  requested_by uuid references users,
  requested_at timestamptz(3),
  approver_id uuid references users,
  approver_name text,
  is_self_approval boolean not null default false,
  -- The PDF that the approver saw. Approval replaces file_key with a stamped copy.
  reviewed_file_key uuid references files,
  reject_reason text,
  rejected_at timestamptz(3),
  approved_at timestamptz(3),
  created_at timestamptz(3) not null
);
create index on generated_docs (dispatch_id);
create index on generated_docs (file_key);
create index on generated_docs (reviewed_file_key) where reviewed_file_key is not null;
create index on generated_docs (dispatch_id) where file_key is null;
create index on generated_docs (approval_company_id, approval, requested_at, id) where approval_company_id is not null;

-- After a decision, only the standing may change.
create trigger generated_docs_decided
  before delete or update of
    dispatch_id, terms_id, doc_type, version, author_name, confirmer_name, work_details, file_key, approval,
    approval_company_id, requested_by, requested_at, approver_id, approver_name, is_self_approval, reviewed_file_key,
    reject_reason, rejected_at, approved_at, created_at
  on generated_docs
  for each row when (old.approval in ('approved', 'rejected')) execute function reject_row_change();
