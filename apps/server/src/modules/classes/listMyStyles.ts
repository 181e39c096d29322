import type { DanceStyle } from '@eightcount/contracts/classes';
import type { Page } from '@eightcount/contracts/primitives';
import { sql } from 'kysely';
import { createSinglePage } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { listSeededAndCustomStyles } from './styleQueries.ts';

export async function listMyStyles(
  { database }: Dependencies,
  { actorId }: { actorId: string },
): Promise<Page<DanceStyle>> {
  const isUsedByActor = sql<boolean>`styles.id in (
    select style_id from classes where instructor_id = ${actorId}
    union select unnest(style_ids) from instructors where user_id = ${actorId}
  )`;
  return createSinglePage(await listSeededAndCustomStyles(database, isUsedByActor));
}
