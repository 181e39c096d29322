import type { AvailabilityRule } from '@eightcount/domain/slots';
import type { Dependencies } from '../../dependencies.ts';
import { getOwnedClass } from '../classes/queries.ts';
import { lockActiveUsers } from '../users/queries.ts';
import { replaceRules } from './queries.ts';

interface SaveAvailabilityInput {
  actorId: string;
  classId: string;
  rules: AvailabilityRule[];
}

export function saveAvailability(
  { database, jobQueue }: Dependencies,
  { actorId, classId, rules }: SaveAvailabilityInput,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockActiveUsers(transaction, [actorId]);
    await getOwnedClass(transaction, classId, actorId);

    await replaceRules(transaction, classId, rules);
    await jobQueue.enqueue(transaction, 'refreshCatalog', { instructorId: actorId });
  });
}
