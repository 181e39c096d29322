import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/schema.ts';
import { isClassListed } from '../classes/queries.ts';

export interface SavedClassInput {
  actorId: string;
  classId: string;
}

/** Selects the user's saved classes that are still listed. */
export function selectSavedClasses(
  database: Database,
  userId: string,
): SelectQueryBuilder<DB, 'savedClasses' | 'classes' | 'instructors', { classId: string; savedAt: Date }> {
  return database
    .selectFrom('savedClasses')
    .innerJoin('classes', 'classes.id', 'savedClasses.classId')
    .innerJoin('instructors', 'instructors.userId', 'classes.instructorId')
    .select(['classId', 'savedAt'])
    .where('savedClasses.userId', '=', userId)
    .where(isClassListed);
}
