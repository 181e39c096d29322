import type { Page } from '@eightcount/contracts/primitives';
import { sql } from 'kysely';
import type { z } from 'zod';
import { ApiError } from '../ApiError.ts';

export const PAGE_SIZE = 20;
/** A literal, because PostgreSQL does not reuse the plan of a statement whose limit is a parameter. */
export const PAGE_LIMIT = sql.lit(PAGE_SIZE + 1);

export function encodeCursor(sortKey: (string | number)[]): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/** Builds a page from the result of a query with `limit(PAGE_LIMIT)`. */
export function createPage<Item>(items: Item[], getSortKey: (item: Item) => (string | number)[]): Page<Item> {
  const lastItem = items.length > PAGE_SIZE ? items[PAGE_SIZE - 1] : undefined;
  return {
    items: items.slice(0, PAGE_SIZE),
    nextCursor: lastItem ? encodeCursor(getSortKey(lastItem)) : null,
  };
}

export function parseCursor<SortKey>(cursor: string, sortKeySchema: z.ZodType<SortKey>): SortKey {
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('validation_failed', 'cursor is not a nextCursor of this list');
  }
}

/** Builds the only page of a list whose length is bounded. */
export function createSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
