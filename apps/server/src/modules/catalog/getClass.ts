import type { ClassListing } from '@eightcount/contracts/catalog';
import { throwNotFound } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { isClassListed } from '../classes/queries.ts';
import { loadClassListings } from './classListings.ts';

export async function getClass(
  { database }: Dependencies,
  { actorId, classId }: { actorId: string; classId: string },
): Promise<ClassListing> {
  const [listing] = await loadClassListings(
    database
      .selectFrom('classes')
      .where('classes.id', '=', classId)
      .where('classes.deletedAt', 'is', null)
      .where((eb) => eb.or([isClassListed, eb('classes.instructorId', '=', actorId)])),
  );
  return listing ?? throwNotFound('Class', classId);
}
