import type { Session } from '@eightcount/contracts/auth';
import type { Dependencies } from '../src/dependencies.ts';
import { lockEmail } from '../src/modules/auth/queries.ts';
import { createSession } from '../src/modules/auth/sessions.ts';
import { findUserIdByEmail, insertUser } from '../src/modules/users/queries.ts';

/** Signs in to the account of `email` without a credential, creating the account if there is none. */
export function createDevSession(dependencies: Dependencies, email: string): Promise<Session> {
  return dependencies.database.transaction().execute(async (transaction) => {
    await lockEmail(transaction, email);
    const userId =
      (await findUserIdByEmail(transaction, email)) ??
      (await insertUser(transaction, email, dependencies.clock.now()));
    return createSession(dependencies, transaction, userId);
  });
}
