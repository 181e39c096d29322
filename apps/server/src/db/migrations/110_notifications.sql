create type device_platform as enum ('ios', 'android');

create table device_tokens (
  token text primary key,
  session_id entity_id not null references sessions on delete cascade,
  user_id entity_id not null references users,
  platform device_platform not null,
  uses24_hour_clock boolean not null,
  registered_at timestamptz not null
);
create index on device_tokens (session_id);
create index on device_tokens (user_id);

create type notification_category as enum ('bookings', 'reminders', 'messages', 'reviews');
create type notification_channel as enum ('push', 'email');

create table notification_opt_outs (
  user_id entity_id not null references users,
  category notification_category not null,
  channel notification_channel not null,
  primary key (user_id, category, channel)
);

-- The sends that succeeded, which a retry of the notification's job skips.
create table notification_deliveries (
  notification_id entity_id not null,
  -- The session id of a device, or the user id of a mailbox.
  destination_id entity_id not null,
  delivered_at timestamptz not null,
  primary key (notification_id, destination_id)
);
create index on notification_deliveries (delivered_at);
