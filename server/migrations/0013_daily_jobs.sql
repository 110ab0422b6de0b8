-- Up Migration

-- Each daily job finds its work through an index or a queue, without reading the rows that it leaves unchanged.

create index on refresh_tokens (expires_at);
create index mail_messages_with_recipient on mail_messages (created_at) where recipient <> '';

-- The two queues below have no unique key. A writer always appends, so its row cannot be merged into one that the job
-- is already handling from an older snapshot.

-- The uploads that may be unattached: each new one, and each that has lost a reference.
create table upload_checks (
  id bigint generated always as identity primary key,
  file_key uuid not null,
  uploaded_at timestamptz(3) not null
);
create index on upload_checks (uploaded_at);

create function queue_upload_check() returns trigger language plpgsql as $$
declare
  checked_key uuid;
begin
  case tg_table_name
    when 'files' then checked_key := new.key;
    when 'qual_docs' then checked_key := old.file_key;
    when 'work_reports' then checked_key := old.photo_key;
  end case;
  insert into upload_checks (file_key, uploaded_at) select key, created_at from files where key = checked_key;
  return null;
end $$;

create trigger check_new_upload after insert on files
  for each row when (new.purpose <> 'generatedDoc') execute function queue_upload_check();
create trigger check_detached_upload after delete or update of file_key on qual_docs
  for each row execute function queue_upload_check();
create trigger check_detached_upload after delete or update of photo_key on work_reports
  for each row execute function queue_upload_check();

insert into upload_checks (file_key, uploaded_at)
select key, created_at from files
where purpose <> 'generatedDoc'
  and not exists (select from qual_docs where file_key = files.key)
  and not exists (select from work_reports where photo_key = files.key);

-- The dates on which a dispatch may be due an expiry notice. A change queues a check for the next run, and each check
-- queues the following one.
create table expiry_checks (
  id bigint generated always as identity primary key,
  dispatch_id uuid not null,
  due_on date not null default '-infinity'
);
create index on expiry_checks (due_on);

create function queue_expiry_checks() returns trigger language plpgsql as $$
begin
  if tg_table_name = 'dispatches' then
    insert into expiry_checks (dispatch_id) values (new.id);
  else
    insert into expiry_checks (dispatch_id)
    select id from dispatches
    where status in ('scheduled', 'inProgress') and (equipment_id = new.subject_id or operator_id = new.subject_id);
  end if;
  return null;
end $$;

create trigger check_expiry after insert or update of end_date, equipment_id, operator_id on dispatches
  for each row execute function queue_expiry_checks();
create trigger check_expiry after insert or update of expires_on on qual_docs
  for each row when (new.expires_on is not null) execute function queue_expiry_checks();

insert into expiry_checks (dispatch_id) select id from dispatches where status in ('scheduled', 'inProgress');
