import type { ClassListing } from '@eightcount/contracts/catalog';
import { throwNotFound } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { listClassListings } from './classListings.ts';

export async function getClass(
  dependencies: Dependencies,
  { actorId, classId }: { actorId: string; classId: string },
): Promise<ClassListing> {
  const [listing] = await listClassListings(dependencies, { classIds: [classId], ownerId: actorId });
  return listing ?? throwNotFound('Class', classId);
}
