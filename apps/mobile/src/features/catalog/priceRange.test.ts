import { formatPriceSelection, toPriceSelection, toSliderRange } from './priceRange';

const HISTOGRAM = {
  currency: 'USD',
  currencies: ['USD'],
  startMinor: 1000,
  bucketWidthMinor: 500,
  bucketCounts: [1, 4, 2, 1],
};

test.each([
  [0, 4, 'Any price'],
  [1, 4, 'From $15'],
  [0, 3, 'Up to $25'],
  [1, 3, '$15 – $25'],
])('thumbs at %i and %i read "%s"', (lower, upper, expectedLabel) => {
  expect(formatPriceSelection(toPriceSelection(HISTOGRAM, { lower, upper }))).toBe(expectedLabel);
});

test('keeps the thumbs apart for prices beyond the scale', () => {
  const range = toSliderRange(HISTOGRAM, { currency: 'USD', minPriceMinor: 9000, maxPriceMinor: 9500 });

  expect(range).toEqual({ lower: 3, upper: 4 });
});
