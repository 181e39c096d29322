create table availability (
  class_id entity_id not null references classes,
  weekday integer not null check (weekday between 0 and 6),
  start_local text not null,
  end_local text not null,
  primary key (class_id, weekday, start_local)
);

-- Blackouts on one date may overlap, so that removing one leaves the others as they were saved.
create table blackouts (
  instructor_id entity_id not null references users,
  date date not null,
  start_local text not null default '00:00',
  end_local text not null default '24:00',
  primary key (instructor_id, date, start_local, end_local)
);
