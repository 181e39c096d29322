import type { DanceStyle } from '@eightcount/contracts/classes';
import type { Page } from '@eightcount/contracts/primitives';
import { sql } from 'kysely';
import { createSinglePage } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { isClassListed } from './queries.ts';
import { listSeededAndCustomStyles } from './styleQueries.ts';

export async function listStyles({ database }: Dependencies): Promise<Page<DanceStyle>> {
  const hasListedClass = sql<boolean>`exists (
    select from classes join instructors on instructors.user_id = classes.instructor_id
    where classes.style_id = styles.id and ${isClassListed}
  )`;
  return createSinglePage(await listSeededAndCustomStyles(database, hasListedClass));
}
