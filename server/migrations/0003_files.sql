-- Up Migration

create type file_purpose as enum ('qualDoc', 'workPhoto', 'generatedDoc');
create type mask_status as enum ('masked', 'needsReview', 'notApplicable');

create table files (
  key uuid primary key default gen_random_uuid(),
  -- Null for a generated document.
  owner_user_id uuid references users,
  purpose file_purpose not null,
  -- The name in the file store. Masking more of a file replaces the blob and keeps the key.
  blob_id uuid not null unique,
  file_name text not null,
  content_type text not null,
  sha256 text not null,
  mask_status mask_status not null,
  -- While mask_status is needsReview: the pages on which the scan had a doubt.
  review_page_indexes integer[] not null default '{}',
  can_confirm_no_number boolean not null default false,
  created_at timestamptz(3) not null,
  -- Set when the review deadline passed. The row remains for the rows that refer to it.
  content_deleted_at timestamptz(3)
);
create index on files (owner_user_id);
create index files_awaiting_review on files (owner_user_id) where mask_status = 'needsReview';
create index on files (created_at) where mask_status = 'needsReview' and content_deleted_at is null;
