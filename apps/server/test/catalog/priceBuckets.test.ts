import { expect, test } from 'vitest';
import { groupPrices } from '../../src/modules/catalog/priceBuckets.ts';

test.each([
  [[1800, 6400], 2, 200],
  [[1000, 10_000], 2, 500],
  [[3000, 12_000], 0, 500],
  [[4800], 2, 100],
])('prices %j with %i decimals get buckets of %i', (pricesMinor, exponent, expectedWidthMinor) => {
  expect(groupPrices(pricesMinor, exponent).bucketWidthMinor).toBe(expectedWidthMinor);
});

test('counts an outlier in the last bucket', () => {
  const { bucketCounts } = groupPrices([...Array(99).fill(2000), 5_000_000], 2);

  expect(bucketCounts).toEqual([99, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
});

test('returns empty buckets for no prices', () => {
  expect(groupPrices([], 2).bucketCounts).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
});
