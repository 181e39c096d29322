import { expect, test } from 'vitest';
import { formatMoney, formatPrice, getEarningsMinor, getFeeMinor } from './money.ts';

test.each([
  [4800, 4080],
  [4550, 3867],
  [3230, 2745],
  [1, 0],
])('a price of %i earns %i, rounded down', (priceMinor, expectedEarningsMinor) => {
  expect(getEarningsMinor(priceMinor)).toBe(expectedEarningsMinor);
});

test('the fee takes the remainder of the rounding', () => {
  expect(getFeeMinor(4550)).toBe(683);
});

test.each([
  [4800, 'USD', '$48.00'],
  [125_000, 'EUR', '€1,250.00'],
  [5, 'GBP', '£0.05'],
  [4550, 'JPY', '¥4,550'],
  [12_000_000, 'COP', 'CO$120,000.00'],
  [-4080, 'USD', '−$40.80'],
])('formats %i %s as %s', (amountMinor, currency, expectedText) => {
  expect(formatMoney(amountMinor, currency)).toBe(expectedText);
});

test.each([
  [4800, 'USD', '$48'],
  [3250, 'EUR', '€32.50'],
  [5000, 'JPY', '¥5,000'],
])('formats the price %i %s as %s', (amountMinor, currency, expectedText) => {
  expect(formatPrice(amountMinor, currency)).toBe(expectedText);
});
