-- Transfers that the operator made to instructors.
create table payouts (
  id entity_id primary key default gen_random_uuid(),
  instructor_id entity_id not null references users,
  amount_minor bigint not null check (amount_minor > 0),
  currency text not null,
  -- The bank's identifier of the transfer, which keeps it from being recorded twice.
  reference text not null,
  paid_at timestamptz not null,
  unique (instructor_id, reference)
);
