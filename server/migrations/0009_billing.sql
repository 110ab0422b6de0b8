-- Up Migration

create type day_type as enum ('full', 'half', 'notWorked');
create type work_report_status as enum ('submitted', 'confirmed', 'returned');

create table work_reports (
  id uuid primary key default gen_random_uuid(),
  dispatch_id uuid not null references dispatches,
  -- Copied from the dispatch, so that an index finds the reports that await a company's confirmation.
  requester_company_id uuid not null references companies,
  date date not null,
  day_type day_type not null,
  hours double precision not null check (hours >= 0),
  overtime double precision not null check (overtime >= 0),
  description text not null,
  photo_key uuid references files,
  status work_report_status not null default 'submitted',
  -- Incremented by each correction, so that a confirmation names the content that the requester saw.
  version integer not null default 1,
  return_reason text,
  submitted_by uuid not null references users,
  submitted_at timestamptz(3) not null,
  confirmed_by uuid references users,
  confirmed_at timestamptz(3),
  -- True for the one report of a dispatch that carries the transport fee.
  bills_transport boolean not null default false,
  constraint work_reports_one_per_day unique (dispatch_id, date)
);
create index on work_reports (photo_key) where photo_key is not null;
create index on work_reports (dispatch_id) where status <> 'confirmed';
create index work_reports_to_confirm on work_reports (requester_company_id) where status = 'submitted';
create index work_reports_to_correct on work_reports (submitted_by) where status = 'returned';
create unique index on work_reports (dispatch_id) where bills_transport;

alter table generated_docs add column work_report_id uuid references work_reports;
create unique index generated_docs_version on generated_docs (dispatch_id, doc_type, version)
  where work_report_id is null;
create unique index generated_docs_work_report_version on generated_docs (work_report_id, version)
  where work_report_id is not null;

-- What has been billed and paid on each statement, including VAT. A statement's rows are derived from its reports.
create table statement_balances (
  site_id uuid not null references sites,
  supplier_id uuid not null references users,
  month text not null,
  requester_company_id uuid not null references companies,
  billed_amount bigint not null,
  -- The billed amount when the statement was marked paid. A later confirmation makes the difference outstanding.
  paid_amount bigint not null default 0,
  primary key (site_id, supplier_id, month)
);
create index on statement_balances (supplier_id, month, site_id) where paid_amount < billed_amount;
create index on statement_balances (requester_company_id, month, site_id, supplier_id) where paid_amount < billed_amount;

create table guarantee_filings (
  dispatch_id uuid primary key references dispatches,
  filed_on date not null
);
