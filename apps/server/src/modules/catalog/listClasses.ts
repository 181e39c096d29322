import type { ClassListing, ClassListQuery } from '@eightcount/contracts/catalog';
import { idSchema, instantSchema, type Page } from '@eightcount/contracts/primitives';
import { z } from 'zod';
import { createPage, PAGE_SIZE, parseCursor } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { isClassListed } from '../classes/queries.ts';
import { loadClassListings } from './classListings.ts';

const sortKeySchema = z.tuple([instantSchema, idSchema]);

export async function listClasses(
  { database }: Dependencies,
  { styleId, cursor }: ClassListQuery,
): Promise<Page<ClassListing>> {
  let query = database
    .selectFrom('classes')
    .where(isClassListed)
    .orderBy('classes.createdAt')
    .orderBy('classes.id')
    .limit(PAGE_SIZE + 1);
  if (styleId) query = query.where('classes.styleId', '=', styleId);
  if (cursor) {
    const [createdAt, id] = parseCursor(cursor, sortKeySchema);
    query = query.where((eb) =>
      eb(eb.refTuple('classes.createdAt', 'classes.id'), '>', eb.tuple(new Date(createdAt), id)),
    );
  }
  return createPage(await loadClassListings(query), (listing) => [listing.createdAt, listing.id]);
}
