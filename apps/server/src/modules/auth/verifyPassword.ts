import { MAX_WRONG_PASSWORD_COUNT, WRONG_PASSWORD_WINDOW_MS } from '@eightcount/domain/accountLimits';
import { addMs, MINUTE_MS } from '@eightcount/domain/durations';
import { hash, verify } from '@node-rs/argon2';
import { ApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getUser } from '../users/queries.ts';
import { findCredential, lockEmail, type Credential } from './queries.ts';

// The attempt is recorded before the password is checked, so that concurrent attempts cannot exceed the limit.
function recordAttempt({ database, clock }: Dependencies, email: string): Promise<{ id: string }> {
  return database.transaction().execute(async (transaction) => {
    await lockEmail(transaction, email);
    const recentAttempts = await transaction
      .selectFrom('passwordAttempts')
      .select('id')
      .where('email', '=', email)
      .where('attemptedAt', '>', addMs(clock.now(), -WRONG_PASSWORD_WINDOW_MS))
      // The upper bound ends the limit after the clock is set back, and tolerates skew between instances.
      .where('attemptedAt', '<', addMs(clock.now(), WRONG_PASSWORD_WINDOW_MS))
      .execute();
    if (recentAttempts.length >= MAX_WRONG_PASSWORD_COUNT) {
      const windowMin = WRONG_PASSWORD_WINDOW_MS / MINUTE_MS;
      throw new ApiError(
        'rate_limited',
        `An address gets ${MAX_WRONG_PASSWORD_COUNT} wrong passwords in ${windowMin} minutes`,
      );
    }
    return transaction
      .insertInto('passwordAttempts')
      .values({ email, attemptedAt: clock.now() })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}

/** Returns the credential that `email` and `password` match, if any. */
export async function verifyPassword(
  dependencies: Dependencies,
  email: string,
  password: string,
): Promise<Credential | undefined> {
  const { database } = dependencies;
  const attempt = await recordAttempt(dependencies, email);
  const credential = await findCredential(database, email);

  if (!credential) {
    // Take as long as a verification, so that the response time does not reveal who has an account.
    await hash(password);
    return undefined;
  }
  if (!(await verify(credential.passwordHash, password))) return undefined;

  await database.deleteFrom('passwordAttempts').where('id', '=', attempt.id).execute();
  return credential;
}

/** Guards a sensitive change by a user who is already signed in. */
export async function assertPassword(
  dependencies: Dependencies,
  userId: string,
  password: string | undefined,
): Promise<void> {
  const { email } = await getUser(dependencies.database, userId);
  if (password === undefined || !(await verifyPassword(dependencies, email, password))) {
    throw new ApiError('wrong_password', 'password is missing or wrong');
  }
}
