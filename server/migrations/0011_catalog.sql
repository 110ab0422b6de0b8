-- Up Migration

-- The number of listed (verified and active) units in a group is the sum of that group's rows. Writers only append, so
-- they never wait for each other or deadlock on a counter. A scheduled job merges each group's rows into one.
create table equipment_counts (
  district text not null,
  kind equipment_kind not null,
  tonnage double precision not null,
  unit_count integer not null
);

create function record_equipment_counts() returns trigger language plpgsql as $$
begin
  if tg_op = 'TRUNCATE' then
    truncate equipment_counts;
  end if;
  if tg_op in ('UPDATE', 'DELETE') then
    insert into equipment_counts
    select district, kind, tonnage, -count(*) from old_rows
    where verification = 'verified' and active group by district, kind, tonnage;
  end if;
  if tg_op in ('INSERT', 'UPDATE') then
    insert into equipment_counts
    select district, kind, tonnage, count(*) from new_rows
    where verification = 'verified' and active group by district, kind, tonnage;
  end if;
  return null;
end $$;

create trigger count_inserted_equipment after insert on equipment
  referencing new table as new_rows execute function record_equipment_counts();
create trigger count_updated_equipment after update on equipment
  referencing old table as old_rows new table as new_rows execute function record_equipment_counts();
create trigger count_deleted_equipment after delete on equipment
  referencing old table as old_rows execute function record_equipment_counts();
create trigger count_truncated_equipment after truncate on equipment execute function record_equipment_counts();

-- With a date filter, the booked units are subtracted from those sums. These two indexes find them without the tables.
create index bookings_equipment_by_end_date on bookings (end_date, start_date) include (equipment_id)
  where equipment_id is not null;
create index equipment_listed_groups on equipment (id) include (district, kind, tonnage)
  where verification = 'verified' and active;

-- The list's order, alone and under each selective filter.
create index equipment_listed on equipment (created_at, id) where verification = 'verified' and active;
create index equipment_listed_by_region on equipment (region, created_at, id)
  where verification = 'verified' and active;
create index equipment_listed_by_district on equipment (district, created_at, id)
  where verification = 'verified' and active;
create index equipment_listed_by_class on equipment (kind, tonnage) where verification = 'verified' and active;
