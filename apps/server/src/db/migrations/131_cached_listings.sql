-- Counts the changes to anything that an instructor's listings show, their open slots included. A missing row means 0.
create table listing_versions (
  instructor_id entity_id primary key references users,
  version integer not null
);
create index on listing_versions using hash (instructor_id);

-- Each class's listing, as last built. A row is valid only from built_at to valid_until, and only while its version
-- equals the instructor's.
-- Unlogged, so that a request that stores a row does not wait for the disk. After a crash, the rows are built again.
create unlogged table cached_listings (
  class_id entity_id primary key references classes on delete cascade,
  instructor_id entity_id not null,
  version integer not null,
  -- Identifies the fields of content, which may differ between releases.
  format_hash bigint not null,
  built_at timestamptz not null,
  valid_until timestamptz not null,
  content json not null
);
create index on cached_listings using hash (class_id);

-- Ordered by id: two bookings with swapped participants would otherwise deadlock.
create function increment_listing_versions(variadic user_ids text[]) returns void language plpgsql as $$
begin
  insert into listing_versions (instructor_id, version)
  select user_id, 1 from instructors where user_id = any ((select user_ids)::text[]) order by user_id
  on conflict (instructor_id) do update set version = listing_versions.version + 1;
end $$;

create function record_listing_change() returns trigger language plpgsql as $$
declare
  changed_row record := coalesce(new, old);
begin
  case tg_table_name
    when 'users' then
      perform increment_listing_versions(changed_row.id);
    when 'instructors' then
      perform increment_listing_versions(changed_row.user_id);
    when 'classes', 'blackouts' then
      perform increment_listing_versions(changed_row.instructor_id);
    when 'availability' then
      perform increment_listing_versions(instructor_id) from classes where id = changed_row.class_id;
    when 'bookings' then
      perform increment_listing_versions(changed_row.instructor_id, changed_row.dancer_id);
  end case;
  return null;
end $$;

-- Deferred, so that a version's lock is the last one that a transaction takes and is held only while it commits.
create constraint trigger record_listing_change after update on users
  initially deferred for each row execute function record_listing_change();
create constraint trigger record_listing_change after update on instructors
  initially deferred for each row execute function record_listing_change();
create constraint trigger record_listing_change after update on classes
  initially deferred for each row execute function record_listing_change();
create constraint trigger record_listing_change after insert or update or delete on blackouts
  initially deferred for each row execute function record_listing_change();
create constraint trigger record_listing_change after insert or update or delete on availability
  initially deferred for each row execute function record_listing_change();
create constraint trigger record_listing_change after update of status, start_utc, end_utc on bookings
  initially deferred for each row execute function record_listing_change();
create constraint trigger record_new_booking after insert on bookings
  initially deferred for each row when (new.status in ('requested', 'confirmed'))
  execute function record_listing_change();
