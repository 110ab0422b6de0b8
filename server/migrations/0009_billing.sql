-- Up Migration

create type day_type as enum ('full', 'half', 'notWorked');
create type work_report_status as enum ('submitted', 'confirmed', 'returned');

create table work_reports (
  id uuid primary key default gen_random_uuid(),
  dispatch_id uuid not null references dispatches,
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
create unique index on work_reports (dispatch_id) where bills_transport;

alter table generated_docs add column work_report_id uuid references work_reports;
create unique index generated_docs_version on generated_docs (dispatch_id, doc_type, version)
  where work_report_id is null;
create unique index generated_docs_work_report_version on generated_docs (work_report_id, version)
  where work_report_id is not null;

create table statement_payments (
  site_id uuid not null references sites,
  supplier_id uuid not null references users,
  month text not null,
  -- The statement's total when it was marked paid. A later confirmation makes the difference outstanding.
  amount bigint not null,
  marked_at timestamptz(3) not null,
  primary key (site_id, supplier_id, month)
);

create table guarantee_filings (
  dispatch_id uuid primary key references dispatches,
  filed_on date not null
);
