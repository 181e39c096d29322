create table instructors (
  user_id entity_id primary key references users,
  bio text not null,
  style_ids text[] not null,
  studio_name text,
  time_zone text not null,
  currency text not null,
  -- Set with the first class. It outlives that class, whose bookings may have earnings in the currency.
  is_currency_locked boolean not null default false,
  languages text[] not null default '{en}',
  buffer_min integer not null default 0,
  published boolean not null default false,
  rating_sum integer not null default 0,
  rating_count integer not null default 0,
  created_at timestamptz not null
);

create table payout_accounts (
  id entity_id primary key default gen_random_uuid(),
  user_id entity_id not null unique references users,
  holder_name text not null,
  account_reference text not null
);
