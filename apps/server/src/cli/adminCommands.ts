import { formatMoney } from '@eightcount/domain/money';
import { ApiError, throwNotFound } from '../ApiError.ts';
import type { Dependencies } from '../dependencies.ts';
import { deletePaidPayoutAccounts } from '../modules/deletion/deletePaidPayoutAccounts.ts';
import { attemptBookingAction } from '../modules/moderation/attemptBookingAction.ts';
import { listAuditEntries, type OperatorInput } from '../modules/moderation/auditLog.ts';
import { getUserOverview } from '../modules/moderation/getUserOverview.ts';
import { hideClassAsOperator } from '../modules/moderation/hideClassAsOperator.ts';
import { hideReviewAsOperator } from '../modules/moderation/hideReviewAsOperator.ts';
import { listOpenReports } from '../modules/moderation/listOpenReports.ts';
import { recordPayoutAsOperator } from '../modules/moderation/recordPayoutAsOperator.ts';
import { resolveReport } from '../modules/moderation/resolveReport.ts';
import { restoreUser } from '../modules/moderation/restoreUser.ts';
import { suspendUser } from '../modules/moderation/suspendUser.ts';
import { throwPaymentFailed } from '../modules/payments/callGateway.ts';
import { listPayoutsDue } from '../modules/payments/payouts.ts';
import { verifyLedger } from '../modules/payments/verifyLedger.ts';
import { findUserIdByEmail } from '../modules/users/queries.ts';
import { formatJson, formatPayoutsCsv } from './formatOutput.ts';

/** `subjectId` is the command's first argument. */
export interface CommandInput extends OperatorInput {
  limit: number;
  args: string[];
}

interface AdminCommand {
  /** The name and the arguments, in commander's syntax. */
  usage: string;
  description: string;
  /** Returns the text to print. */
  run(dependencies: Dependencies, input: CommandInput): Promise<string | void>;
}

export const ADMIN_COMMANDS: AdminCommand[] = [
  {
    usage: 'list-reports',
    description: 'print the open reports as JSON, oldest first, with what they report',
    run: async ({ database }, { limit }) => formatJson(await listOpenReports(database, limit)),
  },
  { usage: 'resolve-report <report-id>', description: 'close a report', run: resolveReport },
  {
    usage: 'hide-class <class-id>',
    description: 'unlist a class; its bookings stay',
    run: hideClassAsOperator,
  },
  {
    usage: 'hide-review <review-id>',
    description: 'remove a review from the lists and the rating',
    run: hideReviewAsOperator,
  },
  {
    usage: 'find-user <email>',
    description: 'print a user and their latest bookings as JSON',
    async run({ database }, { subjectId: email, limit }) {
      const userId = (await findUserIdByEmail(database, email.toLowerCase())) ?? throwNotFound('User', email);
      return formatJson(await getUserOverview(database, userId, limit));
    },
  },
  {
    usage: 'suspend-user <user-id>',
    description: 'sign a user out, unlist their classes, and cancel and refund their upcoming bookings',
    run: async (dependencies, input) =>
      `Suspended. Bookings cancelled: ${await suspendUser(dependencies, input)}.`,
  },
  { usage: 'restore-user <user-id>', description: 'end a suspension', run: restoreUser },
  {
    usage: 'refund-booking <booking-id>',
    description: 'refund a captured payment in full, cancelling the booking if it is confirmed',
    async run(dependencies, input) {
      const isApplied = await attemptBookingAction(dependencies, 'refundBooking', input);
      if (!isApplied) throwPaymentFailed(input.subjectId);
    },
  },
  {
    usage: 'list-payouts-due',
    description: 'print each available balance and its payout account as CSV',
    run: async ({ database }) => formatPayoutsCsv(await listPayoutsDue(database)),
  },
  {
    usage: 'record-payout <instructor-id> <amount-minor> <reference>',
    description: 'record a transfer that you made, under the bank’s reference',
    async run(dependencies, { args: [, amountMinor = '', reference = ''], ...input }) {
      // Number() would read the decimal amount 51.00 as 51 minor units.
      if (!/^\d+$/.test(amountMinor)) {
        throw new ApiError(
          'validation_failed',
          `amount-minor ${amountMinor} must be an integer in minor units`,
        );
      }
      const payout = await recordPayoutAsOperator(dependencies, {
        ...input,
        amountMinor: Number(amountMinor),
        reference,
      });
      await deletePaidPayoutAccounts(dependencies);
      return `Recorded a payout of ${formatMoney(payout.amountMinor, payout.currency)}.`;
    },
  },
  {
    usage: 'verify-ledger',
    description: 'check that the ledger sums to zero and matches the bookings',
    async run({ database }) {
      const discrepancies = await verifyLedger(database);
      if (discrepancies.length > 0) throw new ApiError('internal_error', discrepancies.join('\n'));
      return 'The ledger is consistent.';
    },
  },
  {
    usage: 'list-audit-log',
    description: 'print the audit log as JSON, newest first',
    run: async ({ database }, { limit }) => formatJson(await listAuditEntries(database, limit)),
  },
];
