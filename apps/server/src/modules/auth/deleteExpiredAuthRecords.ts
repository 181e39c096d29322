import { SESSION_IDLE_TIMEOUT_MS, WRONG_PASSWORD_WINDOW_MS } from '@eightcount/domain/accountLimits';
import { addMs, HOUR_MS } from '@eightcount/domain/durations';
import type { Dependencies } from '../../dependencies.ts';

export async function deleteExpiredAuthRecords({ database, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  // An expired challenge still counts toward the hourly limit on codes.
  await database.deleteFrom('challenges').where('createdAt', '<=', addMs(now, -HOUR_MS)).execute();
  await database
    .deleteFrom('passwordAttempts')
    .where('attemptedAt', '<=', addMs(now, -WRONG_PASSWORD_WINDOW_MS))
    .execute();
  await database
    .deleteFrom('sessions')
    .where('refreshedAt', '<=', addMs(now, -SESSION_IDLE_TIMEOUT_MS))
    .execute();
}
