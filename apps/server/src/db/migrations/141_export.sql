-- A session has one link at a time, which ends with the session.
create table export_links (
  session_id entity_id primary key references sessions on delete cascade,
  token_hash text not null unique,
  expires_at timestamptz not null
);
