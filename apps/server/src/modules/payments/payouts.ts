import type { CurrencyCode } from '@eightcount/domain/currencies';
import type { Selectable } from 'kysely';
import { ApiError, throwNotFound } from '../../ApiError.ts';
import type { Database, Transaction } from '../../db/database.ts';
import { INSTRUCTOR_ACCOUNT_PREFIX } from '../../db/ledgerAccounts.ts';
import type { Payouts } from '../../db/schema.ts';
import type { Dependencies } from '../../dependencies.ts';
import { findBalances, selectBalances } from './balances.ts';

export type Payout = Selectable<Payouts>;

export interface PayoutDue {
  instructorId: string;
  displayName: string;
  holderName: string;
  accountReference: string;
  currency: CurrencyCode;
  amountMinor: number;
}

/** Lists each instructor with a positive available balance. */
export function listPayoutsDue(database: Database): Promise<PayoutDue[]> {
  return database
    .selectFrom(selectBalances(database).as('balances'))
    .innerJoin('users', 'users.id', 'balances.instructorId')
    .innerJoin('payoutAccounts', 'payoutAccounts.userId', 'balances.instructorId')
    .select(['instructorId', 'displayName', 'holderName', 'accountReference', 'currency'])
    .select('availableMinor as amountMinor')
    .where('availableMinor', '>', 0)
    .orderBy('currency')
    .orderBy('instructorId')
    .execute();
}

async function insertLedgerEntries(transaction: Transaction, payout: Payout): Promise<void> {
  const entry = {
    idempotencyKey: `payout:${payout.id}`,
    currency: payout.currency,
    createdAt: payout.paidAt,
  };
  await transaction
    .insertInto('ledgerEntries')
    .values([
      {
        ...entry,
        account: INSTRUCTOR_ACCOUNT_PREFIX + payout.instructorId,
        amountMinor: -payout.amountMinor,
      },
      { ...entry, account: 'payouts', amountMinor: payout.amountMinor },
    ])
    .execute();
}

/** Records a transfer that the operator has made, which moves `amountMinor` from available to paid. */
export async function recordPayout(
  { clock }: Dependencies,
  transaction: Transaction,
  { instructorId, amountMinor, reference }: Pick<Payout, 'instructorId' | 'amountMinor' | 'reference'>,
): Promise<Payout> {
  // Without this lock, two concurrent payouts could both be checked against the same balance.
  await transaction
    .selectFrom('instructors')
    .select('userId')
    .where('userId', '=', instructorId)
    .forNoKeyUpdate()
    .execute();
  const { currency, availableMinor } =
    (await findBalances(transaction, instructorId)) ?? throwNotFound('Instructor', instructorId);
  if (!Number.isInteger(amountMinor) || amountMinor < 1 || amountMinor > availableMinor) {
    throw new ApiError(
      'validation_failed',
      `amountMinor ${amountMinor} must be an integer from 1 to the available balance, ${availableMinor}`,
    );
  }

  const payout = await transaction
    .insertInto('payouts')
    .values({ instructorId, amountMinor, currency, reference, paidAt: clock.now() })
    .onConflict((conflict) => conflict.columns(['instructorId', 'reference']).doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!payout) {
    throw new ApiError('validation_failed', `A payout with reference ${reference} is already recorded`);
  }

  await insertLedgerEntries(transaction, payout);
  return payout;
}
