import { CURRENCIES, type CurrencyCode } from './currencies.ts';
import { DAY_MS } from './durations.ts';

export const PLATFORM_FEE_PERCENT = 15;
export const AUTHORIZATION_LIFETIME_MS = 7 * DAY_MS;
/** The number of monthly totals that an instructor sees, the current month included. */
export const EARNINGS_MONTH_COUNT = 6;

export function getEarningsMinor(priceMinor: number): number {
  return Math.floor((priceMinor * (100 - PLATFORM_FEE_PERCENT)) / 100);
}

export function getFeeMinor(priceMinor: number): number {
  return priceMinor - getEarningsMinor(priceMinor);
}

/** Formats an amount as a plain decimal number, without symbol or grouping: `1250.00`. */
export function formatDecimalAmount(amountMinor: number, currency: CurrencyCode): string {
  const { exponent } = CURRENCIES[currency];
  return (amountMinor / 10 ** exponent).toFixed(exponent);
}

/** Formats an amount with all its decimals: `$1,250.00`. */
export function formatMoney(amountMinor: number, currency: CurrencyCode): string {
  const sign = amountMinor < 0 ? '−' : '';
  const digits = formatDecimalAmount(Math.abs(amountMinor), currency).replace(/\B(?=(\d{3})+(?!\d))/g, ',');
  return `${sign}${CURRENCIES[currency].symbol}${digits}`;
}

/** Formats an amount for a listing, where a whole amount has no decimals: `$48`. */
export function formatPrice(amountMinor: number, currency: CurrencyCode): string {
  return formatMoney(amountMinor, currency).replace(/\.0+$/, '');
}
