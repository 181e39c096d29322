import type { CurrencyCode } from '@eightcount/domain/currencies';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/schema.ts';

interface Balances {
  instructorId: string;
  currency: CurrencyCode;
  timeZone: string;
  pendingMinor: number;
  availableMinor: number;
  paidMinor: number;
}

/** Sums the earnings of captured bookings that have completed, or were cancelled without a refund. */
export const earnedMinorSum = sql<number>`coalesce(sum(price_minor - fee_minor) filter (where status <> 'confirmed'), 0)`;

const lessonTotals = sql<{ pendingMinor: number; earnedMinor: number }>`(
  select
    coalesce(sum(price_minor - fee_minor) filter (where status = 'confirmed'), 0) as pending_minor,
    ${earnedMinorSum} as earned_minor
  from bookings where instructor_id = instructors.user_id and payment_status = 'captured'
)`;

const payoutTotals = sql<{ paidMinor: number }>`(
  select coalesce(sum(amount_minor), 0)::bigint as paid_minor from payouts where instructor_id = instructors.user_id
)`;

/** Selects the balances of each instructor. */
export function selectBalances(database: Database): SelectQueryBuilder<DB, 'instructors', Balances> {
  return database
    .selectFrom('instructors')
    .crossJoinLateral(lessonTotals.as('lessonTotals'))
    .crossJoinLateral(payoutTotals.as('payoutTotals'))
    .select(['userId as instructorId', 'currency', 'timeZone', 'pendingMinor', 'paidMinor'])
    .select((eb) => eb('earnedMinor', '-', eb.ref('paidMinor')).as('availableMinor'));
}

export function findBalances(database: Database, instructorId: string): Promise<Balances | undefined> {
  return selectBalances(database).where('userId', '=', instructorId).executeTakeFirst();
}

/** Returns the pending and available earnings together; 0 for a user without an instructor profile. */
export async function getUnpaidBalanceMinor(database: Database, instructorId: string): Promise<number> {
  const balances = await findBalances(database, instructorId);
  return balances ? balances.pendingMinor + balances.availableMinor : 0;
}
