create table calendar_feeds (
  user_id entity_id primary key references users,
  token text not null unique
);
