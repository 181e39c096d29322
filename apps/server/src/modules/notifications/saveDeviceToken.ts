import type { DeviceRegistration } from '@eightcount/contracts/notifications';
import { ApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/router.ts';

/** Makes `token` the only token of the caller's session, taking it from any other session. */
export async function saveDeviceToken(
  { database, clock }: Dependencies,
  { actorId, sessionId, ...registration }: DeviceRegistration & Caller,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    // The lock orders this after a concurrent sign-out or registration of the same session.
    const session = await transaction
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!session) throw new ApiError('unauthenticated', `Session ${sessionId} has ended`);

    const device = { ...registration, sessionId, userId: actorId, registeredAt: clock.now() };
    await transaction.deleteFrom('deviceTokens').where('sessionId', '=', sessionId).execute();
    await transaction
      .insertInto('deviceTokens')
      .values(device)
      .onConflict((conflict) => conflict.column('token').doUpdateSet(device))
      .execute();
  });
}
