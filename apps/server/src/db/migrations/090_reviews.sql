create table reviews (
  id entity_id primary key default gen_random_uuid(),
  booking_id entity_id not null unique references bookings,
  class_id entity_id not null references classes,
  dancer_id entity_id not null references users,
  instructor_id entity_id not null references users,
  stars integer not null check (stars between 1 and 5),
  text text,
  reply text,
  created_at timestamptz not null,
  -- Set by the operator. A hidden review is not listed and does not count toward the rating.
  hidden_at timestamptz
);
create index on reviews (instructor_id, created_at, id);
create index on reviews (class_id, created_at, id);
create index on reviews (dancer_id);
