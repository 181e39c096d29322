create table ledger_payments (
  id entity_id primary key,
  payer_id entity_id not null,
  payee_id entity_id not null,
  amount_minor integer not null check (amount_minor > 0),
  fee_minor integer not null,
  currency text not null,
  status payment_status not null,
  authorization_expires_at timestamptz not null
);

-- The entries of one idempotency key form one transaction, and sum to zero.
create table ledger_entries (
  idempotency_key text not null,
  account text not null,
  payment_id entity_id references ledger_payments,
  amount_minor bigint not null,
  currency text not null,
  created_at timestamptz not null,
  primary key (idempotency_key, account)
);

create function reject_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name;
end
$$;

create trigger ledger_entries_append_only before update or delete on ledger_entries
  for each statement execute function reject_change();
