import type { ClassListing } from '@eightcount/contracts/catalog';
import { sql } from 'kysely';
import { throwNotFound } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { isClassListed } from '../classes/queries.ts';
import { listListings } from './classListings.ts';

export async function getClass(
  dependencies: Dependencies,
  { actorId, classId }: { actorId: string; classId: string },
): Promise<ClassListing> {
  const isOwned = sql`(classes.instructor_id = ${actorId} and classes.deleted_at is null)`;
  const [listing] = await listListings(
    dependencies,
    sql`classes.id = ${classId} and (${isClassListed} or ${isOwned})`,
  );
  return listing ?? throwNotFound('Class', classId);
}
