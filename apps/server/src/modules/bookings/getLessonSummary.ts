import type { LessonSummary } from '@eightcount/contracts/bookings';
import type { Role } from '@eightcount/domain/roles';
import type { Dependencies } from '../../dependencies.ts';

export function getLessonSummary(
  { database }: Dependencies,
  { actorId, role }: { actorId: string; role: Role },
): Promise<LessonSummary> {
  return database
    .selectFrom('bookings')
    .innerJoin('classes', 'classes.id', 'bookings.classId')
    .select(({ fn }) => [
      fn.countAll<number>().as('lessonCount'),
      fn.count<number>('classes.styleId').distinct().as('styleCount'),
    ])
    .where(`bookings.${role}Id`, '=', actorId)
    .where('bookings.status', '=', 'completed')
    .executeTakeFirstOrThrow();
}
