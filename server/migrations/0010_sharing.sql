-- Up Migration

create type share_channel as enum ('kakao', 'email', 'other');

create table share_logs (
  id uuid primary key default gen_random_uuid(),
  dispatch_id uuid not null references dispatches,
  sender_id uuid not null references users,
  -- Ids of qual_docs and generated_docs, in the order of the merged PDF.
  doc_ids uuid[] not null,
  channel share_channel not null,
  -- Empty unless the channel is email: the system share sheet does not reveal the recipient.
  recipient text not null,
  sent_at timestamptz(3) not null,
  mail_id uuid references mail_messages,
  link_token_hash text unique,
  link_expires_at timestamptz(3),
  link_revoked_at timestamptz(3),
  check (num_nonnulls(mail_id, link_token_hash, link_expires_at) = case channel when 'email' then 3 else 0 end)
);
create index on share_logs (dispatch_id, sent_at, id);
create index on share_logs (sender_id);

-- One row for each time that someone other than their owner received qualification documents.
create table qual_doc_downloads (
  id uuid primary key default gen_random_uuid(),
  dispatch_id uuid not null references dispatches,
  -- Who downloaded, or who sent the link when share_log_id is set.
  user_id uuid not null references users,
  -- Copied from the account, whose name is erased when it is deleted.
  user_name text not null default '',
  share_log_id uuid references share_logs,
  qual_doc_ids uuid[] not null,
  downloaded_at timestamptz(3) not null
);
create index on qual_doc_downloads (dispatch_id, downloaded_at, id);
create trigger append_only before update or delete on qual_doc_downloads
  for each row execute function reject_row_change();
