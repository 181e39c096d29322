import type { Conversation, MemberPair } from '@eightcount/contracts/messaging';
import { ApiError, throwNotFound } from '../../ApiError.ts';
import type { Database, Transaction } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { findInstructorProfile } from '../instructors/queries.ts';
import { assertNotBlocked } from '../users/blocks.ts';
import { lockUsers } from '../users/queries.ts';
import { getConversation } from './getConversation.ts';

type StartConversationInput = MemberPair & { actorId: string };

async function assertCanStart(
  database: Database,
  { actorId, dancerId, instructorId }: StartConversationInput,
): Promise<void> {
  if (actorId === dancerId) {
    const profile = await findInstructorProfile(database, instructorId);
    if (!profile?.published) throwNotFound('Instructor', instructorId);
  } else {
    const booking = await database
      .selectFrom('bookings')
      .select('id')
      .where((eb) => eb.and({ dancerId, instructorId }))
      .limit(1)
      .executeTakeFirst();
    if (!booking) {
      throw new ApiError(
        'forbidden',
        `User ${dancerId} has not requested a class of instructor ${instructorId}`,
      );
    }
  }
  await assertNotBlocked(database, dancerId, instructorId);
}

async function insertConversation(
  transaction: Transaction,
  { dancerId, instructorId }: MemberPair,
): Promise<string> {
  const { id: conversationId } = await transaction
    .insertInto('conversations')
    .values({ dancerId, instructorId })
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('conversationMembers')
    .values([
      { conversationId, userId: dancerId, otherUserId: instructorId },
      { conversationId, userId: instructorId, otherUserId: dancerId },
    ])
    .execute();
  return conversationId;
}

export async function startConversation(
  dependencies: Dependencies,
  input: StartConversationInput,
): Promise<Conversation> {
  const { actorId, dancerId, instructorId } = input;
  if (actorId !== dancerId && actorId !== instructorId) {
    throw new ApiError('not_found', `User ${actorId} is neither dancerId nor instructorId`);
  }
  if (dancerId === instructorId) throw new ApiError('forbidden', `User ${actorId} cannot message themselves`);

  const conversationId = await dependencies.database.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [dancerId, instructorId]);
    const existingConversation = await transaction
      .selectFrom('conversations')
      .select('id')
      .where((eb) => eb.and({ dancerId, instructorId }))
      .executeTakeFirst();
    if (existingConversation) return existingConversation.id;

    await assertCanStart(transaction, input);
    return insertConversation(transaction, input);
  });
  return getConversation(dependencies, { actorId, conversationId });
}
