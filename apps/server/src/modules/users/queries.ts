import type { User } from '@eightcount/contracts/users';
import type { Selectable } from 'kysely';
import { throwNotFound } from '../../ApiError.ts';
import type { Database, Transaction } from '../../db/database.ts';
import { precompileQuery, type Placeholders } from '../../db/precompileQuery.ts';
import type { Users } from '../../db/schema.ts';
import { isAnyOf } from '../../db/stablePlans.ts';
import { getPhotoUrl } from './photos.ts';

type UserStatus = Pick<Selectable<Users>, 'id' | 'suspendedAt' | 'deletedAt'>;

function toUser(row: Selectable<Users>): User {
  return {
    id: row.id,
    email: row.email ?? '',
    displayName: row.displayName,
    photoUrl: getPhotoUrl(row.photoId),
    roles: row.roles,
    timeZone: row.timeZone,
    createdAt: row.createdAt.toISOString(),
  };
}

const queryUser = precompileQuery((database, { userId }: Placeholders<{ userId: string }>) =>
  database.selectFrom('users').selectAll().where('id', '=', userId),
);

export async function getUser(database: Database, userId: string): Promise<User> {
  const [row] = await queryUser(database, { userId });
  return toUser(row ?? throwNotFound('User', userId));
}

export async function findUserIdByEmail(database: Database, email: string): Promise<string | undefined> {
  const row = await database.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
  return row?.id;
}

export async function insertUser(transaction: Transaction, email: string, now: Date): Promise<string> {
  const row = await transaction
    .insertInto('users')
    .values({ email, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return row.id;
}

const queryUserLocks = precompileQuery((database, { userIds }: Placeholders<{ userIds: string[] }>) =>
  // Lock in id order: two transactions with swapped users would deadlock.
  database
    .selectFrom('users')
    .select(['id', 'suspendedAt', 'deletedAt'])
    .where(isAnyOf('id', userIds))
    .orderBy('id')
    .forNoKeyUpdate(),
);

export function lockUsers(transaction: Transaction, userIds: string[]): Promise<UserStatus[]> {
  return queryUserLocks(transaction, { userIds });
}

/** Like `lockUsers`. Throws `not_found` if one of the users is suspended or deleted once the lock is held. */
export async function lockActiveUsers(transaction: Transaction, userIds: string[]): Promise<void> {
  const users = await lockUsers(transaction, userIds);
  const inactiveUser = users.find((user) => user.suspendedAt ?? user.deletedAt);
  if (inactiveUser) throwNotFound('User', inactiveUser.id);
}

/** Returns whether the user is neither suspended nor deleted. */
export async function isUserActive(database: Database, userId: string): Promise<boolean> {
  const row = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('suspendedAt', 'is', null)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  return row !== undefined;
}
