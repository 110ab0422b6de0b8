-- Up Migration

-- Whether a work report's PDF embeds its photo. It is fixed when the version is issued, so that a photo which is
-- released later cannot enter a PDF that an approver has read without it.
alter table generated_docs add column includes_photo boolean not null default false;

update generated_docs set includes_photo = true
from work_reports join files on files.key = work_reports.photo_key
where work_reports.id = generated_docs.work_report_id and files.mask_status <> 'needsReview';

create trigger generated_docs_photo_fixed before update of includes_photo on generated_docs
  for each row execute function reject_row_change();
