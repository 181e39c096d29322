import type { LessonSummary } from '@eightcount/contracts/bookings';
import type { Role } from '@eightcount/domain/roles';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';

export function getLessonSummary(
  { database }: Dependencies,
  { actorId, role }: { actorId: string; role: Role },
): Promise<LessonSummary> {
  const lessonsByClass = database
    .selectFrom('bookings')
    .select((eb) => [
      eb.fn.countAll().as('lessonCount'),
      eb.selectFrom('classes').select('styleId').whereRef('classes.id', '=', 'classId').as('styleId'),
    ])
    .where(`${role}Id`, '=', actorId)
    .where('status', '=', sql.lit('completed'))
    .groupBy('classId');

  return database
    .selectFrom(lessonsByClass.as('lessonsByClass'))
    .select(({ fn }) => [
      sql<number>`coalesce(sum(lesson_count), 0)::integer`.as('lessonCount'),
      fn.count<number>('styleId').distinct().as('styleCount'),
    ])
    .executeTakeFirstOrThrow();
}
