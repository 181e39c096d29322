import * as fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { verifyLedger } from '../../src/modules/payments/verifyLedger.ts';
import { createMarketplace, runSteps, stepArbitrary } from '../support/bookingSteps.ts';
import { START_TIME } from '../support/startTime.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 25);
const SEED = Number(process.env.MODEL_SEED ?? 5678);
const TIMEOUT_PER_RUN_MS = 20_000;

/** Every legal sequence of a booking's events. */
const LEGAL_HISTORY_PATTERN = new RegExp(
  '^request( requirePaymentRenewal renewPayment)*' +
    '(( requirePaymentRenewal)?( decline| expire| cancel)?' +
    '| confirm( proposeReschedule (accept|reject|withdraw|expire)Reschedule)*( proposeReschedule)?( cancel| complete)?)$',
);

async function deleteBookings() {
  await server.jobQueue.drain();
  await sql`truncate bookings, ledger_payments, unattached_authorizations cascade`.execute(server.database);
}

async function listRows(query) {
  const { rows } = await query.execute(server.database);
  return rows;
}

async function listViolations() {
  const histories = await listRows(sql`
    select string_agg(type::text, ' ' order by id) as history from booking_events group by booking_id
  `);
  const overlaps = await listRows(sql`
    select earlier.id, later.id as overlapping_id
    from bookings as earlier join bookings as later on earlier.id < later.id
    where array[earlier.dancer_id, earlier.instructor_id] && array[later.dancer_id, later.instructor_id]
      and (earlier.start_utc, earlier.end_utc) overlaps (later.start_utc, later.end_utc)
      and array[earlier.status, later.status] <@ '{requested, confirmed, completed}'
  `);
  const unsettledPayments = await listRows(sql`
    select payment_id from payment_operations
    union all
    select payment_id from unattached_authorizations join ledger_payments on id = payment_id
  `);
  return [
    ...histories.filter(({ history }) => !LEGAL_HISTORY_PATTERN.test(history)),
    ...overlaps,
    ...unsettledPayments,
    ...(await verifyLedger(server.database)),
  ];
}

test(
  'random actions, clock jumps and gateway faults break no invariant',
  { timeout: RUN_COUNT * TIMEOUT_PER_RUN_MS },
  async () => {
    const marketplace = await createMarketplace(server);

    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 80, size: 'max' }),
      async (steps) => {
        await deleteBookings();
        server.clock.freeze(START_TIME);

        await runSteps(marketplace, [...steps, { action: 'runJobs' }]);

        expect(await listViolations()).toEqual([]);
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, plugins: [fc.unbiased()] });
  },
);
