import type { AvailabilityRule } from '@eightcount/domain/slots';
import type { Dependencies } from '../../dependencies.ts';
import { getOwnedClass } from '../classes/queries.ts';
import { listRules } from './queries.ts';

export async function getAvailability(
  { database }: Dependencies,
  { actorId, classId }: { actorId: string; classId: string },
): Promise<{ rules: AvailabilityRule[] }> {
  await getOwnedClass(database, classId, actorId);
  return { rules: await listRules(database, classId) };
}
