export interface Currency {
  name: string;
  symbol: string;
  /** The number of decimal digits in the minor unit, from ISO 4217. `Intl` differs for COP and IDR. */
  exponent: number;
}

export const CURRENCIES = {
  USD: { name: 'US dollar', symbol: '$', exponent: 2 },
  EUR: { name: 'Euro', symbol: '€', exponent: 2 },
  GBP: { name: 'British pound', symbol: '£', exponent: 2 },
  ARS: { name: 'Argentine peso', symbol: 'AR$', exponent: 2 },
  AUD: { name: 'Australian dollar', symbol: 'A$', exponent: 2 },
  BRL: { name: 'Brazilian real', symbol: 'R$', exponent: 2 },
  CAD: { name: 'Canadian dollar', symbol: 'CA$', exponent: 2 },
  CHF: { name: 'Swiss franc', symbol: 'CHF\u00a0', exponent: 2 },
  CLP: { name: 'Chilean peso', symbol: 'CL$', exponent: 0 },
  COP: { name: 'Colombian peso', symbol: 'CO$', exponent: 2 },
  IDR: { name: 'Indonesian rupiah', symbol: 'Rp', exponent: 2 },
  INR: { name: 'Indian rupee', symbol: '₹', exponent: 2 },
  JPY: { name: 'Japanese yen', symbol: '¥', exponent: 0 },
  KRW: { name: 'South Korean won', symbol: '₩', exponent: 0 },
  MXN: { name: 'Mexican peso', symbol: 'MX$', exponent: 2 },
  NGN: { name: 'Nigerian naira', symbol: '₦', exponent: 2 },
  NZD: { name: 'New Zealand dollar', symbol: 'NZ$', exponent: 2 },
  PLN: { name: 'Polish złoty', symbol: 'zł\u00a0', exponent: 2 },
  SEK: { name: 'Swedish krona', symbol: 'kr\u00a0', exponent: 2 },
  SGD: { name: 'Singapore dollar', symbol: 'S$', exponent: 2 },
  TRY: { name: 'Turkish lira', symbol: '₺', exponent: 2 },
  ZAR: { name: 'South African rand', symbol: 'R', exponent: 2 },
} as const satisfies Record<string, Currency>;

export type CurrencyCode = keyof typeof CURRENCIES;

export const CURRENCY_CODES = Object.keys(CURRENCIES) as CurrencyCode[];
