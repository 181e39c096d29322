import { CURRENCIES, type CurrencyCode } from './currencies.ts';
import { formatPrice } from './money.ts';

export type PriceError =
  'empty' | 'not_a_number' | 'other_currency' | 'ambiguous_separator' | 'too_many_decimals';

export type ParsedPrice =
  { priceMinor: number; error?: undefined } | { priceMinor?: undefined; error: PriceError };

/** Captures the text before the number, the number, and the text after it. */
const PRICE_PATTERN = /^([^\d.,]*)([.,]?\d(?:.*\d)?[.,]?)(\D*)$/;
/** `1,250` is 1250 in English and 1.25 in German. */
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** The integer part of `1,250.50`, `1.250,50`, `1 250`, `1’250` or India's `1,25,000`. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\1)*\d{3}(?!\d|\1)/;
const DECIMAL_NUMBER_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
/** Arabic-Indic and Persian digits. Each block starts at a code point that is a multiple of 16. */
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ARABIC_DECIMAL_SEPARATOR = '\u066b';

/** Converts the digits that East Asian, Arabic and Persian keypads type to ASCII. */
function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(ARABIC_DECIMAL_SEPARATOR, '.');
}

function isCurrencyUnit(unit: string, currency: CurrencyCode): boolean {
  const symbol = CURRENCIES[currency].symbol.trim().toUpperCase();
  return unit === currency || unit === symbol || (unit === '$' && symbol.endsWith('$'));
}

function parseNumber(numberText: string, exponent: number): ParsedPrice {
  if (exponent > 0 && AMBIGUOUS_NUMBER_PATTERN.test(numberText)) return { error: 'ambiguous_separator' };

  const ungroupedText = numberText.replace(GROUPED_INTEGER_PATTERN, (integer) => integer.replace(/\D/g, ''));
  const match = DECIMAL_NUMBER_PATTERN.exec(ungroupedText);
  if (!match) return { error: 'not_a_number' };

  const [, integerDigits = '', fractionDigits = ''] = match;
  if (fractionDigits.length > exponent) return { error: 'too_many_decimals' };
  // Joining the digits avoids floating-point error: 32.3 * 100 is 3229.9999999999995.
  return { priceMinor: Number(integerDigits + fractionDigits.padEnd(exponent, '0')) };
}

/** Parses a typed price, with either decimal separator, optional grouping, and the currency's symbol or code. */
export function parsePrice(text: string, currency: CurrencyCode): ParsedPrice {
  if (text.trim() === '') return { error: 'empty' };
  const match = PRICE_PATTERN.exec(normalizeDigits(text));
  if (!match) return { error: 'not_a_number' };

  const [, prefix = '', numberText = '', suffix = ''] = match;
  const unknownUnit = [prefix, suffix]
    .map((unit) => unit.trim().toUpperCase())
    .find((unit) => unit !== '' && !isCurrencyUnit(unit, currency));
  if (unknownUnit) return { error: /\p{Sc}/u.test(unknownUnit) ? 'other_currency' : 'not_a_number' };
  return parseNumber(numberText, CURRENCIES[currency].exponent);
}

/** Formats a price for a text field. It has no grouping, which `parsePrice` could find ambiguous: `$1250`. */
export function formatPriceInput(priceMinor: number, currency: CurrencyCode): string {
  return formatPrice(priceMinor, currency).replaceAll(',', '');
}
