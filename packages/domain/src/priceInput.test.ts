import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { CURRENCY_CODES } from './currencies.ts';
import { formatMoney, getEarningsMinor } from './money.ts';
import { formatPriceInput, parsePrice } from './priceInput.ts';

test.each([
  ['32,50', 'EUR', 3250],
  ['32.50', 'EUR', 3250],
  ['32,5', 'EUR', 3250],
  [' 32.50 ', 'EUR', 3250],
  ['€32.50', 'EUR', 3250],
  ['32.30', 'EUR', 3230],
  ['32,50 €', 'EUR', 3250],
  ['32 eur', 'EUR', 3200],
  ['32.', 'EUR', 3200],
  ['.5', 'EUR', 50],
  ['1250', 'EUR', 125_000],
  ['1,250.50', 'EUR', 125_050],
  ['1.250,50', 'EUR', 125_050],
  ['1\u202f250', 'EUR', 125_000],
  ['CHF 1’250.50', 'CHF', 125_050],
  ['1.250.000', 'COP', 125_000_000],
  ['1,25,000', 'INR', 12_500_000],
  ['$48', 'CAD', 4800],
  ['٣٢٫٥', 'USD', 3250],
  ['4550', 'JPY', 4550],
  ['4,550', 'JPY', 4550],
  ['￥４５５０', 'JPY', 4550],
  ['25.000', 'CLP', 25_000],
])('parses "%s" in %s as %i', (text, currency, priceMinor) => {
  expect(parsePrice(text, currency)).toEqual({ priceMinor });
});

test.each([
  ['1,250', 'EUR', 'ambiguous_separator'],
  ['1.250', 'EUR', 'ambiguous_separator'],
  ['0.125', 'EUR', 'too_many_decimals'],
  ['32.5055', 'EUR', 'too_many_decimals'],
  ['45.50', 'JPY', 'too_many_decimals'],
  ['$32', 'EUR', 'other_currency'],
  [' ', 'EUR', 'empty'],
  ['free', 'EUR', 'not_a_number'],
  ['-32', 'EUR', 'not_a_number'],
  ['1e3', 'EUR', 'not_a_number'],
  ['2k', 'EUR', 'not_a_number'],
  ['32 50', 'EUR', 'not_a_number'],
  ['1,250,50', 'EUR', 'not_a_number'],
])('refuses "%s" in %s as %s', (text, currency, error) => {
  expect(parsePrice(text, currency)).toEqual({ error });
});

test('shows the earnings of a price in yen without decimals', () => {
  const { priceMinor } = parsePrice('4,550', 'JPY');

  expect(formatMoney(getEarningsMinor(priceMinor), 'JPY')).toBe('¥3,867');
});

test('parses any formatted price back to its amount', async () => {
  await fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1_000_000_000 }),
      fc.constantFrom(...CURRENCY_CODES),
      (priceMinor, currency) => {
        expect(parsePrice(formatPriceInput(priceMinor, currency), currency)).toEqual({ priceMinor });
      },
    ),
    { seed: 8, numRuns: 1000 },
  );
});
