import type { ClassFilter } from '@eightcount/contracts/catalog';
import { listTimeOfDayQuarterHours } from '@eightcount/domain/timesOfDay';
import { sql, type RawBuilder } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import { buildTextQuery } from './vocabulary.ts';

/** Returns the condition that the `catalog_entries` rows of the classes that match `filter` meet. */
export async function buildFilterCondition(
  { database, clock }: Dependencies,
  filter: ClassFilter,
): Promise<RawBuilder<boolean>> {
  const { query, styleId, levels, durationsMin, currency, minPriceMinor, maxPriceMinor } = filter;
  const { languages, timesOfDay, timeZone } = filter;
  const textQuery = query ? await buildTextQuery(database, query) : undefined;
  if (textQuery === '') return sql`false`;

  const conditions = [sql`is_listed`];
  if (styleId) conditions.push(sql`style_id = ${styleId}`);
  // A class for all levels suits each level.
  if (levels) conditions.push(sql`level = any(${[...levels, 'all']})`);
  if (durationsMin) conditions.push(sql`duration_min = any(${durationsMin})`);
  if (currency) conditions.push(sql`currency = ${currency}`);
  if (minPriceMinor !== undefined) conditions.push(sql`price_minor >= ${minPriceMinor}`);
  if (maxPriceMinor !== undefined) conditions.push(sql`price_minor <= ${maxPriceMinor}`);
  if (textQuery) conditions.push(sql`search_terms @@ ${textQuery}::tsquery`);
  if (languages) conditions.push(sql`languages && ${languages}`);
  if (timesOfDay && timeZone) {
    const quarterHours = timesOfDay.flatMap((timeOfDay) =>
      listTimeOfDayQuarterHours(timeOfDay, timeZone, clock.now()),
    );
    conditions.push(sql`start_quarter_hours && ${[...new Set(quarterHours)]}`);
  }
  return sql`${sql.join(conditions, sql` and `)}`;
}
