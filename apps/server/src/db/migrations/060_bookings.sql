create extension if not exists btree_gist;

create type booking_status as enum ('requested', 'confirmed', 'declined', 'expired', 'cancelled', 'completed');
create type booking_transition as enum (
  'confirm', 'decline', 'expire', 'cancel', 'claimNoShow', 'complete', 'refund'
);
create type payment_status as enum ('authorized', 'captured', 'voided', 'refunded');

create table bookings (
  id entity_id primary key,
  class_id entity_id not null references classes,
  class_title text not null,
  dancer_id entity_id not null references users,
  instructor_id entity_id not null references users,
  idempotency_key text not null,
  start_utc timestamptz not null,
  end_utc timestamptz not null,
  instructor_time_zone text not null,
  price_minor integer not null,
  fee_minor integer not null,
  currency text not null,
  status booking_status not null,
  requested_at timestamptz not null,
  expires_at timestamptz not null,
  payment_auth_id entity_id not null,
  payment_status payment_status not null,
  payment_renewal_required boolean not null default false,
  -- When a capture that timed out was last found not to be applied. It may still reach the gateway.
  capture_dropped_at timestamptz,
  video_session_name text,
  reschedule_count integer not null default 0,
  has_review boolean not null default false,
  dancer_note text,
  instructor_note text,
  unique (dancer_id, idempotency_key),
  check (dancer_id <> instructor_id),
  exclude using gist (instructor_id with =, tstzrange(start_utc, end_utc) with &&)
    where (status in ('requested', 'confirmed'))
);
create index on bookings (dancer_id, start_utc, id);
create index on bookings (instructor_id, start_utc, id);
create index on bookings (dancer_id, expires_at, id) where status = 'requested';
create index on bookings (instructor_id, expires_at, id) where status = 'requested';
-- For the reconciliation, expiry and completion jobs.
create index on bookings (capture_dropped_at) where capture_dropped_at is not null;
create index on bookings (expires_at, id) where status = 'requested';
create index on bookings (end_utc, id) where status = 'confirmed';
-- Lets an instructor's lessons be counted without reading the table.
create index on bookings (instructor_id, class_id) where status = 'completed';
-- Lets an instructor's earnings be summed without reading the table.
create index on bookings (instructor_id, start_utc) include (status, price_minor, fee_minor)
  where payment_status = 'captured';

create type booking_event_type as enum (
  'request', 'confirm', 'decline', 'expire', 'cancel', 'claimNoShow', 'complete', 'refund',
  'requirePaymentRenewal', 'renewPayment',
  'proposeReschedule', 'acceptReschedule', 'rejectReschedule', 'withdrawReschedule', 'expireReschedule'
);

create table booking_events (
  id bigint generated always as identity primary key,
  booking_id entity_id not null references bookings,
  type booking_event_type not null,
  -- Null for an event that a job or the operator caused.
  actor_role user_role,
  occurred_at timestamptz not null,
  -- The proposed start, for a reschedule event.
  new_start_utc timestamptz
);
create index on booking_events (booking_id, id);

create type reschedule_status as enum ('pending', 'accepted', 'rejected');

create table reschedules (
  id entity_id primary key default gen_random_uuid(),
  booking_id entity_id not null references bookings,
  proposed_by entity_id not null references users,
  new_start_utc timestamptz not null,
  -- The last instant at which the proposal can be accepted.
  deadline timestamptz not null,
  status reschedule_status not null
);
create unique index on reschedules (booking_id) where status = 'pending';
create index on reschedules (deadline, id) where status = 'pending';
