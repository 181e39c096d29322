import type { InstructorSummary } from '@eightcount/contracts/catalog';
import type { Selectable } from 'kysely';
import type { Instructors, Users } from '../../db/schema.ts';
import { getRatingAvg } from '../instructors/queries.ts';
import { getPhotoUrl } from '../users/photos.ts';

type InstructorSummaryRow = Pick<
  Selectable<Instructors>,
  'userId' | 'studioName' | 'timeZone' | 'ratingSum' | 'ratingCount'
> &
  Pick<Selectable<Users>, 'displayName' | 'photoId'>;

export function toInstructorSummary(row: InstructorSummaryRow): InstructorSummary {
  return {
    id: row.userId,
    displayName: row.displayName,
    photoUrl: getPhotoUrl(row.photoId),
    studioName: row.studioName,
    timeZone: row.timeZone,
    ratingAvg: getRatingAvg(row),
    ratingCount: row.ratingCount,
  };
}
