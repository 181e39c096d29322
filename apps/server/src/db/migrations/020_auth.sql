create table credentials (
  user_id entity_id primary key references users,
  password_hash text not null
);

create table challenges (
  id entity_id primary key,
  email text not null,
  -- Set by a sign-up: the password of the account that the code creates.
  password_hash text,
  code_hash text not null,
  attempt_count integer not null default 0,
  created_at timestamptz not null,
  used_at timestamptz
);
create index on challenges (email, created_at);

create table password_attempts (
  id entity_id primary key default gen_random_uuid(),
  email text not null,
  attempted_at timestamptz not null
);
create index on password_attempts (email, attempted_at);

create table sessions (
  id entity_id primary key default gen_random_uuid(),
  user_id entity_id not null references users,
  last_used_token_hash text,
  refreshed_at timestamptz not null
);
create index on sessions (user_id);

create table refresh_tokens (
  token_hash text primary key,
  session_id entity_id not null references sessions on delete cascade,
  previous_token_hash text
);
create index on refresh_tokens (session_id);
