import type { PriceHistogram } from '@eightcount/contracts/catalog';
import { CURRENCIES, CURRENCY_CODES, type CurrencyCode } from '@eightcount/domain/currencies';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { groupPrices } from './priceBuckets.ts';

/** The histogram counts this many of the newest classes. */
const SAMPLE_SIZE = 500;

async function listUsedCurrencies(database: Database): Promise<CurrencyCode[]> {
  // min() is one index lookup for each currency, where `distinct` would read every entry.
  const { rows } = await sql<{ code: CurrencyCode }>`
    select code from unnest(${CURRENCY_CODES}::text[]) as code
    where (select min(price_minor) from catalog_entries where is_listed and currency = code) is not null
  `.execute(database);
  return rows.map((row) => row.code);
}

async function listNewestPrices(database: Database, currency: CurrencyCode): Promise<number[]> {
  // One JSON value is much faster to decode than a row for each price.
  const { rows } = await sql<{ pricesMinor: number[] }>`
    select to_json(array(
      select price_minor from catalog_entries
      where is_listed and replaced_version is null and currency = ${currency}
      order by class_number desc limit ${sql.lit(SAMPLE_SIZE)}
    )) as prices_minor
  `.execute(database);
  return rows[0]?.pricesMinor ?? [];
}

export async function getPriceHistogram(
  { database }: Dependencies,
  { currency: preferredCurrency }: { currency: CurrencyCode },
): Promise<PriceHistogram> {
  const currencies = await listUsedCurrencies(database);
  const currency = currencies.includes(preferredCurrency)
    ? preferredCurrency
    : (currencies[0] ?? preferredCurrency);
  const pricesMinor = await listNewestPrices(database, currency);
  return { currency, currencies, ...groupPrices(pricesMinor, CURRENCIES[currency].exponent) };
}
