import type { PriceHistogram } from '@eightcount/contracts/catalog';
import { formatPrice } from '@eightcount/domain/money';
import type { SliderRange } from '../../ui/RangeSlider';
import type { PriceSelection } from './filterSelection';

function getBoundaryPriceMinor(histogram: PriceHistogram, boundary: number): number {
  return histogram.startMinor + boundary * histogram.bucketWidthMinor;
}

/** The last boundary stands for no upper limit: `$100+`. */
export function formatBoundaryPrice(histogram: PriceHistogram, boundary: number): string {
  const price = formatPrice(getBoundaryPriceMinor(histogram, boundary), histogram.currency);
  return boundary === histogram.bucketCounts.length ? `${price}+` : price;
}

export function formatPriceSelection({
  currency,
  minPriceMinor = 0,
  maxPriceMinor,
}: PriceSelection = {}): string {
  if (!currency) return 'Any price';
  const minPrice = formatPrice(minPriceMinor, currency);
  if (maxPriceMinor === undefined) return `From ${minPrice}`;
  const maxPrice = formatPrice(maxPriceMinor, currency);
  return minPriceMinor === 0 ? `Up to ${maxPrice}` : `${minPrice} – ${maxPrice}`;
}

/** A thumb at its end of the track sets no limit. */
export function toPriceSelection(
  histogram: PriceHistogram,
  { lower, upper }: SliderRange,
): PriceSelection | undefined {
  const minPriceMinor = lower > 0 ? getBoundaryPriceMinor(histogram, lower) : undefined;
  const maxPriceMinor =
    upper < histogram.bucketCounts.length ? getBoundaryPriceMinor(histogram, upper) : undefined;
  if (minPriceMinor === undefined && maxPriceMinor === undefined) return undefined;
  return { currency: histogram.currency, minPriceMinor, maxPriceMinor };
}

/** Clamps the thumbs to the track, whose scale can have changed since the prices were selected. */
export function toSliderRange(
  { startMinor, bucketWidthMinor, bucketCounts }: PriceHistogram,
  { minPriceMinor = 0, maxPriceMinor = Infinity }: PriceSelection = {},
): SliderRange {
  const toBoundary = (priceMinor: number, min: number, max: number): number =>
    Math.min(Math.max(Math.round((priceMinor - startMinor) / bucketWidthMinor), min), max);
  const lower = toBoundary(minPriceMinor, 0, bucketCounts.length - 1);
  return { lower, upper: toBoundary(maxPriceMinor, lower + 1, bucketCounts.length) };
}
