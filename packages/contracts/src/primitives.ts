import { CURRENCY_CODES } from '@eightcount/domain/currencies';
import { ROLES } from '@eightcount/domain/roles';
import { isTimeZone } from '@eightcount/domain/timeZones';
import { z } from 'zod';

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const idParamsSchema = z.object({ id: idSchema });
export const instantSchema = z.iso.datetime({ offset: true });
export const localDateSchema = z.iso.date();
export const timeZoneSchema = z.string().refine(isTimeZone, 'Choose a time zone from the list');
export const currencySchema = z.enum(CURRENCY_CODES, 'Choose a currency from the list');
export const roleSchema = z.enum(ROLES);

export const pageQuerySchema = z.object({ cursor: z.string().max(500).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Returns a schema of trimmed user text. `maxLength` counts code points, as PostgreSQL does. */
export function createTextSchema(maxLength: number): z.ZodString {
  return (
    z
      .string()
      // PostgreSQL cannot store U+0000 or an unpaired surrogate.
      .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'This has a character that can’t be saved')
      .trim()
      .refine((text) => [...text].length <= maxLength, `Use at most ${maxLength} characters`)
  );
}

/** Like `createTextSchema`, with each run of white space collapsed to one space. */
export function createLineSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).overwrite((text) => text.replace(/\s+/g, ' '));
}

/** A key that the client chooses, by which the server recognizes a repeated request. */
export const idempotencyKeySchema = createTextSchema(200).min(1);

export function removeDuplicates<Value>(values: Value[]): Value[] {
  return [...new Set(values)];
}
