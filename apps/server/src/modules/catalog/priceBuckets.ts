import type { PriceHistogram } from '@eightcount/contracts/catalog';

const MIN_BUCKET_COUNT = 10;
const MAX_BUCKET_COUNT = 25;

/** Prices above this quantile fall into the last bucket, so that one outlier does not stretch the scale. */
const SCALE_QUANTILE = 0.98;

/** Returns the smallest of 1, 2, 5, 10, 20, 50… whole currency units that divides `rangeMinor` into few enough buckets. */
function getBucketWidthMinor(rangeMinor: number, unitMinor: number): number {
  const widthMinor = [1, 2, 5]
    .map((factor) => factor * unitMinor)
    .find((candidateMinor) => rangeMinor <= candidateMinor * (MAX_BUCKET_COUNT - 1));
  return widthMinor ?? getBucketWidthMinor(rangeMinor, unitMinor * 10);
}

/** Counts prices in buckets with round bounds. `exponent` is the currency's number of decimals. */
export function groupPrices(
  pricesMinor: number[],
  exponent: number,
): Pick<PriceHistogram, 'startMinor' | 'bucketWidthMinor' | 'bucketCounts'> {
  const sortedPrices = pricesMinor.toSorted((first, second) => first - second);
  const lowestMinor = sortedPrices[0] ?? 0;
  const highestMinor = sortedPrices[Math.floor(sortedPrices.length * SCALE_QUANTILE)] ?? 0;
  const bucketWidthMinor = getBucketWidthMinor(highestMinor - lowestMinor, 10 ** exponent);
  const startMinor = lowestMinor - (lowestMinor % bucketWidthMinor);

  const getBucketIndex = (priceMinor: number): number =>
    Math.floor((priceMinor - startMinor) / bucketWidthMinor);
  const bucketCount = Math.max(getBucketIndex(highestMinor) + 1, MIN_BUCKET_COUNT);
  const buckets = Map.groupBy(sortedPrices, (priceMinor) =>
    Math.min(getBucketIndex(priceMinor), bucketCount - 1),
  );
  const bucketCounts = Array.from(
    { length: bucketCount },
    (_value, index) => buckets.get(index)?.length ?? 0,
  );
  return { startMinor, bucketWidthMinor, bucketCounts };
}
