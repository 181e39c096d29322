import { sql } from 'kysely';
import type { Database, Transaction } from '../../db/database.ts';

export interface Credential {
  userId: string;
  passwordHash: string;
}

/** Serializes the transactions that count or change an address's codes and password attempts. */
export async function lockEmail(transaction: Transaction, email: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`.execute(transaction);
}

export function findCredential(database: Database, email: string): Promise<Credential | undefined> {
  return database
    .selectFrom('credentials')
    .innerJoin('users', 'users.id', 'credentials.userId')
    .select(['userId', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
}

export async function savePasswordHash(
  transaction: Transaction,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await transaction
    .insertInto('credentials')
    .values({ userId, passwordHash })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ passwordHash }))
    .execute();
}
