-- Up Migration

-- Finds one statement's dispatches without reading the site's or the supplier's others.
create index dispatches_by_statement on dispatches (site_id, supplier_id, end_date);
