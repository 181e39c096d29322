import type { User } from '@eightcount/contracts/users';
import { ApiError, isApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { deleteUserSessions, publishSessionsEnded } from '../auth/sessions.ts';
import { getParticipantRole } from '../bookings/access.ts';
import { transitionBooking } from '../bookings/transitionBooking.ts';
import { refreshCatalog } from '../catalog/refreshCatalog.ts';
import { getUser, lockUsers } from '../users/queries.ts';
import { eraseIdentity } from './eraseIdentity.ts';
import { eraseInstructorData } from './eraseInstructorData.ts';
import { eraseUserContent } from './eraseUserContent.ts';
import { listOpenBookings, type OpenBooking } from './queries.ts';

async function cancelRequest(
  dependencies: Dependencies,
  request: OpenBooking,
  userId: string,
): Promise<void> {
  const actorRole = getParticipantRole(request, userId);
  try {
    await transitionBooking(
      dependencies,
      { bookingId: request.id, transition: 'cancel', actorRole },
      ({ status }) => {
        if (status === 'requested') return 'void';
        throw new ApiError('invalid_transition', `Booking ${request.id} is already ${status}`);
      },
    );
  } catch (error) {
    const wasAnswered = isApiError(error, 'invalid_transition');
    if (!wasAnswered) throw error;
  }
}

/** Erases the account and returns the ids of its sessions, or returns undefined if it has an open booking. */
function eraseAccount(
  { database, clock, jobQueue }: Dependencies,
  userId: string,
): Promise<string[] | undefined> {
  return database.transaction().execute(async (transaction) => {
    // A booking request takes the same lock, so none is inserted after the check.
    await lockUsers(transaction, [userId]);
    if ((await listOpenBookings(transaction, userId)).length > 0) return undefined;

    await eraseUserContent(transaction, userId);
    await eraseInstructorData(transaction, userId, clock.now());
    await jobQueue.enqueue(transaction, 'refreshCatalog', { instructorId: userId });
    const sessionIds = await deleteUserSessions(transaction, userId);
    await eraseIdentity(transaction, userId, clock.now());
    return sessionIds;
  });
}

/** Cancels the user's pending requests and erases their data. Returns the anonymous user that remains. */
export async function deleteAccount(
  dependencies: Dependencies,
  { actorId }: { actorId: string },
): Promise<User> {
  const { database, pubSub } = dependencies;
  const openBookings = await listOpenBookings(database, actorId);
  if (openBookings.some((booking) => booking.status === 'confirmed')) {
    throw new ApiError(
      'upcoming_bookings_exist',
      `User ${actorId} has a confirmed booking that has not completed`,
    );
  }
  for (const request of openBookings) await cancelRequest(dependencies, request, actorId);

  const endedSessionIds = await eraseAccount(dependencies, actorId);
  // A request arrived, or was confirmed, during the cancellations.
  if (!endedSessionIds) return deleteAccount(dependencies, { actorId });

  await publishSessionsEnded(pubSub, endedSessionIds);
  // Remove the name from the search index now. The queued job does it if the process crashes here.
  await refreshCatalog(dependencies, { instructorId: actorId });
  return getUser(database, actorId);
}
