import type { InstructorProfile, PayoutAccount } from '@eightcount/contracts/instructors';
import { ACCOUNT_REFERENCE_SUFFIX_LENGTH } from '@eightcount/domain/payoutLimits';
import { ApiError } from '../../ApiError.ts';
import type { Database, Transaction } from '../../db/database.ts';
import { isUserActive } from '../users/queries.ts';

export function getRatingAvg({ ratingSum, ratingCount }: { ratingSum: number; ratingCount: number }): number {
  return ratingCount === 0 ? 0 : ratingSum / ratingCount;
}

export async function findInstructorProfile(
  database: Database,
  userId: string,
): Promise<InstructorProfile | undefined> {
  const row = await database
    .selectFrom('instructors')
    .leftJoin('payoutAccounts', 'payoutAccounts.userId', 'instructors.userId')
    .selectAll('instructors')
    .select('payoutAccounts.id as payoutAccountId')
    .where('instructors.userId', '=', userId)
    .executeTakeFirst();
  if (!row) return undefined;

  return {
    userId: row.userId,
    bio: row.bio,
    styleIds: row.styleIds,
    styles: row.styleIds,
    studioName: row.studioName,
    timeZone: row.timeZone,
    currency: row.currency,
    isCurrencyLocked: row.isCurrencyLocked,
    languages: row.languages,
    bufferMin: row.bufferMin,
    payoutAccountId: row.payoutAccountId,
    published: row.published,
    ratingAvg: getRatingAvg(row),
    ratingCount: row.ratingCount,
  };
}

export async function getInstructorProfile(database: Database, userId: string): Promise<InstructorProfile> {
  const profile = await findInstructorProfile(database, userId);
  if (!profile) throw new ApiError('instructor_profile_required', `User ${userId} has no instructor profile`);
  return profile;
}

export async function findPayoutAccount(
  database: Database,
  userId: string,
): Promise<PayoutAccount | undefined> {
  const row = await database
    .selectFrom('payoutAccounts')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!row) return undefined;

  const compactReference = row.accountReference.replaceAll(' ', '');
  return {
    holderName: row.holderName,
    accountReferenceSuffix: compactReference.slice(-ACCOUNT_REFERENCE_SUFFIX_LENGTH),
  };
}

export async function setCurrencyLocked(transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .updateTable('instructors')
    .set({ isCurrencyLocked: true })
    .where('userId', '=', userId)
    .execute();
}

/** Recomputes `published`. The caller holds the user's row lock. */
export async function updatePublished(transaction: Transaction, userId: string): Promise<void> {
  const hasPayoutAccount = (await findPayoutAccount(transaction, userId)) !== undefined;
  const published = hasPayoutAccount && (await isUserActive(transaction, userId));
  await transaction
    .updateTable('instructors')
    .set({ published })
    .where('userId', '=', userId)
    .where('published', '<>', published)
    .execute();
}
