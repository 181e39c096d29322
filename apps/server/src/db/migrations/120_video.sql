-- One row for each signaling socket that entered a call. The lobby creates none.
create table attendances (
  id entity_id primary key default gen_random_uuid(),
  booking_id entity_id not null references bookings,
  role user_role not null,
  joined_at timestamptz not null,
  last_seen_at timestamptz not null,
  left_at timestamptz
);
create index on attendances (booking_id);
create unique index on attendances (booking_id, role) where left_at is null;

-- The device with which a party is in the call. The row outlives a lost socket, until the party leaves.
create table call_members (
  booking_id entity_id not null references bookings,
  role user_role not null,
  session_id entity_id not null,
  client_id text not null,
  attendance_id entity_id not null references attendances,
  primary key (booking_id, role)
);

-- Signals between two sockets, deleted on delivery. An offer is larger than a NOTIFY payload.
create table call_signals (
  id bigint generated always as identity primary key,
  sender_id entity_id not null references attendances,
  recipient_id entity_id not null references attendances,
  payload text not null
);
create index on call_signals (recipient_id);
