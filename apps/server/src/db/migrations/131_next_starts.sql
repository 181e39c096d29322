-- Counts the changes to anything that determines a user's open slots. A missing row means 0.
create table schedule_versions (
  user_id entity_id primary key references users,
  version integer not null
);

-- The earliest open slot of each class, as last computed. A row is valid only from computed_at to valid_until,
-- and only while schedule_version equals the instructor's.
-- Unlogged, so that a request that stores a row does not wait for the disk. After a crash, the rows are computed again.
create unlogged table next_starts (
  class_id entity_id primary key references classes on delete cascade,
  start_utc timestamptz,
  schedule_version integer not null,
  computed_at timestamptz not null,
  valid_until timestamptz not null
);

-- Ordered by id: two bookings with swapped participants would otherwise deadlock.
create function increment_schedule_versions(variadic user_ids text[]) returns void language plpgsql as $$
begin
  insert into schedule_versions (user_id, version)
  select user_id, 1 from instructors where user_id = any (user_ids) order by user_id
  on conflict (user_id) do update set version = schedule_versions.version + 1;
end $$;

create function record_schedule_change() returns trigger language plpgsql as $$
declare
  changed_row record := coalesce(new, old);
begin
  case tg_table_name
    when 'instructors' then
      perform increment_schedule_versions(changed_row.user_id);
    when 'classes', 'blackouts' then
      perform increment_schedule_versions(changed_row.instructor_id);
    when 'availability' then
      perform increment_schedule_versions(instructor_id) from classes where id = changed_row.class_id;
    when 'bookings' then
      perform increment_schedule_versions(changed_row.instructor_id, changed_row.dancer_id);
  end case;
  return null;
end $$;

-- Deferred, so that a version's lock is the last one that a transaction takes and is held only while it commits.
create constraint trigger record_schedule_change after update of time_zone, buffer_min on instructors
  initially deferred for each row execute function record_schedule_change();
create constraint trigger record_schedule_change after update of duration_min on classes
  initially deferred for each row execute function record_schedule_change();
create constraint trigger record_schedule_change after insert or update or delete on blackouts
  initially deferred for each row execute function record_schedule_change();
create constraint trigger record_schedule_change after insert or update or delete on availability
  initially deferred for each row execute function record_schedule_change();
create constraint trigger record_schedule_change after update of status, start_utc, end_utc on bookings
  initially deferred for each row execute function record_schedule_change();
create constraint trigger record_new_booking after insert on bookings
  initially deferred for each row when (new.status in ('requested', 'confirmed'))
  execute function record_schedule_change();
