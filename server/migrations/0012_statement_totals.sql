-- Up Migration

-- A month's list and totals come from statement_balances alone. A statement therefore has its row from its first
-- report, confirmed or not, and the row holds the VAT that billed_amount includes.
alter table statement_balances
  alter column billed_amount set default 0,
  add column billed_vat bigint not null default 0;

-- Existing reports, priced as `priceReport` does.
insert into statement_balances (site_id, supplier_id, month, requester_company_id, billed_vat)
select site_id, supplier_id, to_char(date, 'YYYY-MM') as month, dispatches.requester_company_id, coalesce(sum(
  floor((hire ->> 'dailyRate')::integer * case day_type when 'full' then 1 when 'half' then 0.5 else 0 end / 10)
  + floor(overtime * (hire ->> 'overtimeRate')::integer / 10)
  + case when bills_transport and hire ->> 'transportPayer' = 'lessee' then (hire ->> 'transportFee')::integer / 10 else 0 end
) filter (where work_reports.status = 'confirmed'), 0)
from work_reports
join dispatches on dispatches.id = work_reports.dispatch_id
cross join lateral (
  select snapshot -> 'hire' as hire from dispatch_terms
  where dispatch_id = dispatches.id and status = 'agreed' and effective_from <= date
  order by revision desc limit 1
) as terms
group by site_id, supplier_id, month, dispatches.requester_company_id
on conflict (site_id, supplier_id, month) do update set billed_vat = excluded.billed_vat;

create index statement_balances_by_supplier on statement_balances (supplier_id, month);
create index statement_balances_by_company on statement_balances (requester_company_id, month);
