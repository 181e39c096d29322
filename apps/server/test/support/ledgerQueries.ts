import { listPaymentStatuses } from './bookingFactories.ts';
import { reloadBooking } from './lifecycleFactories.ts';

/** Returns the sorted entries of a user's ledger account. An authorization is negative for the dancer. */
export async function listLedgerAmounts(server, user, role = 'dancer') {
  const entries = await server.database
    .selectFrom('ledgerEntries')
    .select('amountMinor')
    .where('account', '=', `${role}:${user.id}`)
    .orderBy('amountMinor')
    .execute();
  return entries.map((entry) => entry.amountMinor);
}

/** Returns what the booking, the gateway and the ledger each say about the dancer's money. */
export async function getPaymentState(server, { dancer, booking }) {
  const { status, paymentStatus } = await reloadBooking(dancer, booking);
  return {
    status,
    paymentStatus,
    gatewayStatuses: await listPaymentStatuses(server, dancer),
    ledgerAmounts: await listLedgerAmounts(server, dancer),
  };
}

// The expected `getPaymentState`, without `status`, of a dancer with one payment of 4800.
export const AUTHORIZED_ONCE = {
  paymentStatus: 'authorized',
  gatewayStatuses: ['authorized'],
  ledgerAmounts: [-4800],
};
export const CAPTURED_ONCE = {
  paymentStatus: 'captured',
  gatewayStatuses: ['captured'],
  ledgerAmounts: [-4800],
};
export const VOIDED_ONCE = {
  paymentStatus: 'voided',
  gatewayStatuses: ['voided'],
  ledgerAmounts: [-4800, 4800],
};
export const REFUNDED_ONCE = {
  paymentStatus: 'refunded',
  gatewayStatuses: ['refunded'],
  ledgerAmounts: [-4800, 4800],
};
