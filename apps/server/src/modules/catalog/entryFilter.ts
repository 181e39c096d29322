import type { ClassFilter } from '@eightcount/contracts/catalog';
import { listTimeOfDayQuarterHours } from '@eightcount/domain/timesOfDay';
import { sql, type RawBuilder } from 'kysely';
import type { Placeholders } from '../../db/precompileQuery.ts';
import type { Dependencies } from '../../dependencies.ts';
import { buildTextQuery } from './buildTextQuery.ts';
import { toQuarterHourMask } from './quarterHourMask.ts';

/** A `ClassFilter` in terms of the columns of `catalog_entries`. Null matches every entry. */
export interface EntryFilter {
  styleId: string | null;
  levels: string[] | null;
  durationsMin: number[] | null;
  currency: string | null;
  minPriceMinor: number | null;
  maxPriceMinor: number | null;
  /** An empty `tsquery` matches nothing. */
  textQuery: string | null;
  languages: string[] | null;
  quarterHours: string | null;
}

function getQuarterHours({ timesOfDay, timeZone }: ClassFilter, now: Date): string | null {
  if (!timesOfDay || !timeZone) return null;
  return toQuarterHourMask(
    timesOfDay.flatMap((timeOfDay) => listTimeOfDayQuarterHours(timeOfDay, timeZone, now)),
  );
}

export async function toEntryFilter(
  { database, clock }: Dependencies,
  filter: ClassFilter,
): Promise<EntryFilter> {
  return {
    styleId: filter.styleId || null,
    // A class for all levels matches each level.
    levels: filter.levels ? [...filter.levels, 'all'] : null,
    durationsMin: filter.durationsMin ?? null,
    currency: filter.currency ?? null,
    minPriceMinor: filter.minPriceMinor ?? null,
    maxPriceMinor: filter.maxPriceMinor ?? null,
    textQuery: filter.query ? await buildTextQuery(database, filter.query) : null,
    languages: filter.languages ?? null,
    quarterHours: getQuarterHours(filter, clock.now()),
  };
}

export function hasStyle({ styleId }: Placeholders<EntryFilter>): RawBuilder<boolean> {
  return sql`(${styleId}::text is null or style_id = ${styleId})`;
}

/** One statement serves every combination of filters: PostgreSQL drops the null ones when it plans a call. */
export function isMatching(filter: Placeholders<EntryFilter>): RawBuilder<boolean> {
  const { levels, durationsMin, currency, minPriceMinor, maxPriceMinor } = filter;
  const { textQuery, languages, quarterHours } = filter;
  return sql`
    is_listed
    and ${hasStyle(filter)}
    and (${levels}::class_level[] is null or level = any(${levels}))
    and (${durationsMin}::integer[] is null or duration_min = any(${durationsMin}))
    and (${currency}::text is null or currency = ${currency})
    and (${minPriceMinor}::integer is null or price_minor >= ${minPriceMinor})
    and (${maxPriceMinor}::integer is null or price_minor <= ${maxPriceMinor})
    and (${textQuery}::text is null or search_terms @@ ${textQuery}::tsquery)
    and (${languages}::text[] is null or languages && ${languages})
    and (${quarterHours}::varbit is null or bit_count(start_quarter_hours & ${quarterHours}) > 0)
  `;
}
