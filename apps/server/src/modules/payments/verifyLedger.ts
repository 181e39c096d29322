import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { DANCER_ACCOUNT_PREFIX, INSTRUCTOR_ACCOUNT_PREFIX } from '../../db/ledgerAccounts.ts';

const MAX_DISCREPANCY_COUNT = 1000;

const unbalancedTransactions = sql`
  select format('Entries of idempotency key %s sum to %s %s', idempotency_key, sum(amount_minor), currency) as message
  from ledger_entries
  group by idempotency_key, currency
  having sum(amount_minor) <> 0
`;

// A second charge or refund balances in itself, but not against the payments' statuses.
const wrongUserBalances = sql`
  select format('Account %s holds %s %s, expected %s', account, sum(actual_minor), currency, sum(expected_minor))
  from (
    select account, currency, amount_minor as actual_minor, 0 as expected_minor from ledger_entries
    where starts_with(account, ${DANCER_ACCOUNT_PREFIX}) or starts_with(account, ${INSTRUCTOR_ACCOUNT_PREFIX})
    union all
    select ${DANCER_ACCOUNT_PREFIX} || payer_id, currency, 0, -amount_minor from ledger_payments
    where status in ('authorized', 'captured')
    union all
    select ${INSTRUCTOR_ACCOUNT_PREFIX} || payee_id, currency, 0, amount_minor - fee_minor from ledger_payments
    where status = 'captured'
    union all
    select ${INSTRUCTOR_ACCOUNT_PREFIX} || instructor_id, currency, 0, -amount_minor from payouts
  ) as amounts
  group by account, currency
  having sum(actual_minor) <> sum(expected_minor)
`;

const mismatchedPayments = sql`
  select format(
    'Booking %s has a %s payment of %s, but the ledger has a %s payment of %s',
    bookings.id, payment_status, price_minor, coalesce(payments.status::text, 'missing'), coalesce(amount_minor, 0)
  )
  from bookings left join ledger_payments as payments on payments.id = bookings.payment_auth_id
  where (payments.status, amount_minor) is distinct from (payment_status, price_minor)
    and not exists (select from payment_operations where booking_id = bookings.id)
`;

const orphanedPayments = sql`
  select format('Payment %s is %s without a booking', id, status)
  from ledger_payments as payments
  where status in ('authorized', 'captured')
    and not exists (select from bookings where payment_auth_id = payments.id)
    and not exists (select from unattached_authorizations where payment_id = payments.id)
`;

/** Describes each discrepancy between the ledger, the payments and the bookings. Calls that await reconciliation are skipped. */
export async function verifyLedger(database: Database): Promise<string[]> {
  // One statement reads one snapshot, so concurrent bookings cause no false report.
  const checks = [unbalancedTransactions, wrongUserBalances, mismatchedPayments, orphanedPayments];
  const { rows } = await sql<{ message: string }>`
    ${sql.join(checks, sql` union all `)} limit ${MAX_DISCREPANCY_COUNT}
  `.execute(database);
  return rows.map((row) => row.message);
}
