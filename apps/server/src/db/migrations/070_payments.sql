create type payment_operation_kind as enum ('capture', 'void', 'refund');

-- Gateway calls whose outcome is not yet recorded on a booking. The id is the call's idempotency key.
create table payment_operations (
  id entity_id primary key default gen_random_uuid(),
  kind payment_operation_kind not null,
  payment_id entity_id not null,
  booking_id entity_id not null unique references bookings,
  transition booking_transition not null,
  actor_role user_role,
  created_at timestamptz not null,
  -- Until then, only the holder of the lease calls the gateway for this operation.
  lease_expires_at timestamptz not null
);

-- Authorizations that no booking references. Reconciliation voids each one that is not attached in time.
create table unattached_authorizations (
  payment_id entity_id primary key,
  -- The booking that it was made for, which may never have been inserted.
  booking_id entity_id not null,
  created_at timestamptz not null,
  -- Once set, the authorization can no longer be attached.
  is_void_started boolean not null default false
);
