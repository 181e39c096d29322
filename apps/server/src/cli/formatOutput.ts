import { formatDecimalAmount } from '@eightcount/domain/money';
import { stringify } from 'csv-stringify/sync';
import type { PayoutDue } from '../modules/payments/payouts.ts';

const PAYOUT_COLUMNS = [
  'instructorId',
  'displayName',
  'holderName',
  'accountReference',
  'currency',
  'amount',
  'amountMinor',
];

/** Keeps users' text from moving the cursor of the operator's terminal, or reversing its lines. */
function escapeControlCharacters(text: string): string {
  return text.replace(
    /(?!\n)[\p{Control}\p{Bidi_Control}]/gu,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function formatJson(value: unknown): string {
  return escapeControlCharacters(JSON.stringify(value, null, 2));
}

export function formatPayoutsCsv(payouts: PayoutDue[]): string {
  const rows = payouts.map((payout) => ({
    ...payout,
    amount: formatDecimalAmount(payout.amountMinor, payout.currency),
  }));
  // Quote every string, or a spreadsheet that splits at semicolons would find a formula inside a name.
  const csv = stringify(rows, {
    header: true,
    columns: PAYOUT_COLUMNS,
    escape_formulas: true,
    quoted_string: true,
    eof: false,
  });
  return escapeControlCharacters(csv);
}
