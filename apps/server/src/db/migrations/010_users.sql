create domain entity_id as text collate "C";
create type user_role as enum ('dancer', 'instructor');

create table users (
  id entity_id primary key default gen_random_uuid(),
  -- Null after deletion.
  email text unique,
  display_name text not null default '',
  roles text[] not null default '{}',
  time_zone text not null default 'UTC',
  photo_id entity_id,
  created_at timestamptz not null,
  suspended_at timestamptz,
  deleted_at timestamptz
);
create index on users (deleted_at) where deleted_at is not null;

create table photos (
  id entity_id primary key,
  owner_id entity_id not null references users,
  list_image bytea not null,
  page_image bytea not null,
  created_at timestamptz not null
);
create index on photos (owner_id);

alter table users add foreign key (photo_id) references photos on delete set null;
create index on users (photo_id) where photo_id is not null;

create table blocks (
  blocker_id entity_id not null references users,
  blocked_id entity_id not null references users,
  primary key (blocker_id, blocked_id)
);
create index on blocks (blocked_id);
